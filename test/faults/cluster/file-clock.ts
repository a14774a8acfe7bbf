import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { addMinutes } from '@city-gas/rules/calendar';

/** A business clock that several processes share through a file. It moves only when it is set. */
export function createFileClock(filePath: string) {
  const now = () => new Date(readFileSync(filePath, 'utf8'));

  function setTime(instant: Date): void {
    // The rename is atomic, so no process reads a partial value.
    writeFileSync(`${filePath}.next`, instant.toISOString());
    renameSync(`${filePath}.next`, filePath);
  }

  return {
    now,
    setTime,
    advanceTime: (minuteCount: number) => setTime(addMinutes(now(), minuteCount)),
  };
}
