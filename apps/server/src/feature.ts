import type { MessageDefinition } from './features/outbox/message-definition.ts';
import type { OperationContext } from './http/route-context.ts';
import type { Router } from './http/router.ts';

/** Periodic work. It acts on the present state, and is safe to run twice or on two workers at once. */
export interface Sweep {
  name: string;
  interval: 'fiveSeconds' | 'minute' | 'hour';
  run(context: OperationContext): Promise<void>;
}

/** What a feature contributes to the server and the worker. */
export interface Feature {
  routes?: ((router: Router) => void)[];
  sweeps?: Sweep[];
  messages?: MessageDefinition[];
}
