const MEGABYTE = 1024 * 1024;
const MAX_RETAINED_GROWTH_MEGABYTES = 20;
/** Covers the whole rise from the first round to the plateau, whichever round a seed puts it in. */
const MAX_RESIDENT_GROWTH_MEGABYTES = 70;

export interface MemorySample {
  /** The main thread's heap and buffers, after garbage collection. */
  retainedMegabytes: number;
  /** The whole process, with its worker threads and native allocations. */
  residentMegabytes: number;
}

export function measureMemory(): MemorySample {
  if (!globalThis.gc) throw new Error('Start Node with --expose-gc.');
  // The second collection accounts for the buffers that the first released.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external, rss } = process.memoryUsage();
  return {
    retainedMegabytes: Math.round((heapUsed + external) / MEGABYTE),
    residentMegabytes: Math.round(rss / MEGABYTE),
  };
}

/**
 * Resident memory swings by tens of megabytes as V8 and malloc keep and release free pages. A leak
 * also raises its minimum, so this compares the last third's minimum with the first third's maximum.
 */
function getResidentGrowth(megabytes: number[]): number {
  const thirdLength = Math.floor(megabytes.length / 3);
  return Math.min(...megabytes.slice(-thirdLength)) - Math.max(...megabytes.slice(0, thirdLength));
}

/** `samples` must be in order, with an equal share of the work before each. */
export function summarizeGrowth(samples: MemorySample[]) {
  const retained = samples.map((sample) => sample.retainedMegabytes);
  return [
    {
      name: 'Retained memory',
      growthMegabytes: Number(retained.at(-1)) - Number(retained[0]),
      limitMegabytes: MAX_RETAINED_GROWTH_MEGABYTES,
    },
    {
      name: 'Resident memory',
      growthMegabytes: getResidentGrowth(samples.map((sample) => sample.residentMegabytes)),
      limitMegabytes: MAX_RESIDENT_GROWTH_MEGABYTES,
    },
  ];
}
