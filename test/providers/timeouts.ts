/** For calls that must succeed, however loaded the machine is. */
export const LONG_TIMEOUT_MS = 30_000;
/** For calls to a simulator that hangs. */
export const SHORT_TIMEOUT_MS = 50;
