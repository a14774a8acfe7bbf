import type { ErrorCode } from '@city-gas/contract/types';
import { parseCustomerNo } from '@city-gas/rules/identifiers';
import type { Database } from '../db/connection.ts';
import { visitStrings } from './json-walk.ts';

export interface AuditEvent {
  actor: { id: string; name: string };
  ip: string;
  now: Date;
  /** The endpoint key. */
  action: string;
  /** The request's URL, which identifies the item or the search. */
  target: string;
  /** Every `customerNo` or `no` property in here is recorded as a customer whose data was accessed. */
  data: unknown;
  refusalCode?: ErrorCode;
}

export async function appendAuditEntry(db: Database, event: AuditEvent): Promise<void> {
  const customerNos = new Set<string>();
  visitStrings(event.data, (text, propertyName) => {
    if (propertyName !== 'customerNo' && propertyName !== 'no') return;
    const verdict = parseCustomerNo(text);
    if (verdict.ok) customerNos.add(verdict.value);
  });
  await db
    .insertInto('auditLog')
    .values({
      occurredAt: event.now,
      actorId: event.actor.id,
      actorName: event.actor.name,
      ip: event.ip,
      action: event.action,
      target: event.target,
      customerNos: [...customerNos],
      refusalCode: event.refusalCode,
    })
    .execute();
}
