declare global {
  /** Provided by the Jest environment. The Jest setup restores the initial time zone after each test. */
  function setProcessTimeZone(timeZone?: string): void;
}

/** The zone that is furthest ahead of UTC, one far behind it, and one with different daylight saving dates. */
const TIME_ZONES = ["Pacific/Kiritimati", "America/Los_Angeles", "Europe/Berlin"];

export function setTimeZone(timeZone: string): void {
  globalThis.setProcessTimeZone(timeZone);
}

/** Defines the tests in `defineTests` once for each zone. A local date must be created inside a test, not outside. */
export function describeInTimeZones(defineTests: (timeZone: string) => void): void {
  describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests(timeZone);
  });
}
