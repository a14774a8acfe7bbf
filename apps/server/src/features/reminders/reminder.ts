import type { Holidays } from '@city-gas/rules/calendar';
import { type Expression, sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import type { BulkMessage } from '../outbox/enqueue.ts';
import type { MessageDefinition } from '../outbox/message-definition.ts';

/** Inclusive. The first range starts at 0. */
export interface ContractRange {
  firstContractId: number;
  lastContractId: number;
}

/** A message that is caused by the date and not by an event. */
export interface Reminder extends MessageDefinition {
  /** Selects everyone in `range` for whom the reminder is due, whether or not they have had it. */
  selectRecipients(
    context: OperationContext,
    range: ContractRange,
    holidays: Holidays,
  ): Expression<BulkMessage>;
}

/** Apply it to both sides of a join, because PostgreSQL does not infer one range from the other. */
export function buildRangeCondition(column: string, range: ContractRange) {
  return sql<boolean>`${sql.ref(column)} between ${range.firstContractId} and ${range.lastContractId}`;
}
