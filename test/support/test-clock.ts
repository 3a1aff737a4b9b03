export interface TestClock {
  getCurrentTime(): Date;
  setCurrentTime(time: Date): void;
}

/** 2025-03-10 at noon, local time. */
export const DEFAULT_TIME = new Date(2025, 2, 10, 12);

/** Returns a clock that stays at `DEFAULT_TIME` until a test sets it. */
export function createTestClock(): TestClock {
  let epochMilliseconds = DEFAULT_TIME.getTime();
  return {
    getCurrentTime: () => new Date(epochMilliseconds),
    setCurrentTime(time) {
      epochMilliseconds = time.getTime();
    },
  };
}
