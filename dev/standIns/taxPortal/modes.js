export const SLOW_RESPONSE_MS = 5000;
export const PORTAL_TIMEOUT_MS = 10_000;

export const LABEL_BY_MODE = {
  accept: 'Accept',
  reject: 'Reject',
  slow: `Slow: accept after ${SLOW_RESPONSE_MS / 1000} seconds`,
  timeout: 'Time out: store the filing, but never respond',
};
