// Santiago changes to daylight saving time at midnight, so one day a year has no 00:00.
const TIME_ZONES = ['Europe/Oslo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];

/** Runs a suite once per time zone. The test file must use timeZoneEnvironment.cjs. */
export const describeInTimeZones = (name, defineTests) =>
  describe.each(TIME_ZONES)(`${name} in %s`, (timeZone) => {
    const originalTimeZone = process.env.TZ;
    beforeAll(() => globalThis.setTimeZone(timeZone));
    afterAll(() => globalThis.setTimeZone(originalTimeZone));
    defineTests(timeZone);
  });
