/** How the stand-in treats one landlord's orders. */
export const BEHAVIORS = {
  normal: { label: 'Works normally' },
  slow: { label: 'Responds after 5 seconds', delayMs: 5000 },
  timeout: { label: 'Times out', delayMs: 45_000, isFailing: true },
  failing: { label: 'Fails', isFailing: true },
  noCallbacks: { label: 'Sends no callbacks', dropsCallbacks: true },
};
