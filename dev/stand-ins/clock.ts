import type { Clock } from '../../apps/server/src/ports/clock.ts';

export interface AdjustableClock extends Clock {
  /** Moves the clock to `instant`, from which it keeps ticking. */
  setTime(instant: Date): void;
  /** Stops the clock at `instant` until the next `setTime`. */
  freezeTime(instant: Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  let frozenTime: Date | undefined;
  return {
    now: () => frozenTime ?? new Date(Date.now() + offsetMs),
    setTime(instant) {
      frozenTime = undefined;
      offsetMs = instant.getTime() - Date.now();
    },
    freezeTime(instant) {
      frozenTime = instant;
    },
  };
}
