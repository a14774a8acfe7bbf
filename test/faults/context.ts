import type { ApiClient } from '@city-gas/contract/client';
import type { Cluster } from './cluster/cluster.ts';
import type { Household } from './households.ts';
import type { Journal } from './journal.ts';
import type { Random } from './random.ts';

export interface RunSize {
  paymentCount: number;
  /** The number of households that act at the same time. */
  concurrency: number;
  /** The mean number of payments between two faults of one injector, and between two imports. */
  paymentsPerFault: number;
}

export interface Callback {
  paymentId: string;
  status: string;
  gatewayTxId: string;
}

export interface RunContext {
  cluster: Cluster;
  journal: Journal;
  /** Each loop has a sequence of its own. */
  random: Random;
  /** Calls the office API as an administrator. */
  office: ApiClient;
  households: Household[];
  /** What the gateway has yet to deliver, oldest first. */
  pendingCallbacks: Callback[];
}

/** One action of an actor or an injector. */
export type Step = (context: RunContext) => Promise<void>;

export interface CheckResult {
  violations: string[];
  figures: Record<string, number>;
}
