import type { Services } from '../apps/server/src/services.ts';
import type { StandIns } from './stand-ins/providers.ts';
import type { InboxMessage } from './stand-ins/senders.ts';

export interface DevContext {
  services: Services;
  standIns: StandIns;
  /** Every message that a stand-in sender was given, oldest first. */
  inbox: InboxMessage[];
}
