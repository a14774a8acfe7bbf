import { setTimeout } from 'node:timers/promises';

export const faultModes = ['working', 'failing', 'hanging'] as const;
export type FaultMode = (typeof faultModes)[number];

/** Longer than the app's 15-second request timeout. */
const HANG_DURATION_MS = 20_000;

/** Simulates an outage: rejects at once when `failing`, and after a timeout when `hanging`. */
export async function simulateFault(mode: FaultMode): Promise<void> {
  if (mode === 'working') return;
  if (mode === 'hanging') await setTimeout(HANG_DURATION_MS, undefined, { ref: false });
  throw new Error(`The stand-in is set to "${mode}"`);
}
