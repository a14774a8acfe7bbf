import type { IncidentKind } from '@city-gas/rules/pay';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';

export interface NewIncident {
  kind: IncidentKind;
  orderId: string;
  /** The amount in our records. */
  expectedKrw: number;
  gatewayKrw?: number;
}

/** Adds an order to the staff queue, unless it has an open incident of the same kind. */
export async function openIncident(db: Database, incident: NewIncident, now: Date): Promise<void> {
  const paymentId = incident.kind === 'unknownCharge' ? null : incident.orderId;
  await db
    .insertInto('paymentIncidents')
    .values({ ...incident, paymentId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resolves an incident whose cause has gone, such as after a successful retry. */
export async function clearIncident(
  db: Database,
  kind: IncidentKind,
  orderId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('paymentIncidents')
    .set({ state: 'resolved', resolvedAt: now, version: sql`version + 1` })
    .where('orderId', '=', orderId)
    .where('kind', '=', kind)
    .where('state', '=', 'open')
    .execute();
}
