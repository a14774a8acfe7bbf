/** Returns a function that resolves when `unitCount` more units fit within `unitsPerSecond`. */
export function createThrottle(unitsPerSecond: number): (unitCount: number) => Promise<void> {
  let nextStartMs = 0;
  return async (unitCount) => {
    const nowMs = performance.now();
    const startMs = Math.max(nowMs, nextStartMs);
    nextStartMs = startMs + (unitCount * 1000) / unitsPerSecond;
    if (startMs > nowMs) await new Promise((resolve) => setTimeout(resolve, startMs - nowMs));
  };
}
