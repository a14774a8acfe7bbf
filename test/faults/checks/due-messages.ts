import { addDays, getSeoulDate } from '@city-gas/rules/calendar';
import type { MessageType } from '@city-gas/rules/reminders';
import { sql } from 'kysely';
import type { RunContext } from '../context.ts';
import { CURRENT_PERIOD } from '../imports.ts';

export interface DueMessage {
  type: MessageType;
  refId: string;
  loginId: string;
  /** Whether its cause may have ceased to apply before it was sent. */
  canBeObsolete: boolean;
}

async function* deriveReminders({ cluster }: RunContext): AsyncIterable<DueMessage> {
  const tomorrow = addDays(getSeoulDate(cluster.clock.now()), 1);
  // A bill with a part payment may have been paid in full before a correction raised its amount.
  const { rows } = await sql<DueMessage>`
    with recipients as (select contract_id, login_id from links join users on users.id = user_id)
    select 'billIssued' as type, id as ref_id, login_id, paid_krw > 0 as can_be_obsolete
    from bills join recipients using (contract_id)
    where period = ${CURRENT_PERIOD} and paid_krw < amount_krw
    union all
    select 'readingWindowOpened', id::text, login_id, false
    from contracts join recipients on contract_id = id
    where ends_on is null and id not in (select contract_id from readings)
    union all
    select 'visitTomorrow', id::text, login_id, true
    from visits join recipients using (contract_id)
    where date = ${tomorrow} and state <> 'cancelled'`.execute(cluster.db);
  yield* rows;
}

async function* deriveRefundMessages({ cluster }: RunContext): AsyncIterable<DueMessage> {
  const payments = await cluster.db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['payments.id as refId', 'loginId'])
    .execute();
  for (const payment of payments) {
    const order = cluster.providers.toss.records.paymentsByOrderId.get(payment.refId);
    if (order?.status.endsWith('CANCELED')) {
      yield { ...payment, type: 'paymentRefunded', canBeObsolete: false };
    }
  }
}

async function* deriveVisitMessages({ cluster, journal }: RunContext): AsyncIterable<DueMessage> {
  const rows = await cluster.db.selectFrom('visits').select(['id', 'state']).execute();
  const statesById = new Map(rows.map((row) => [row.id, row.state]));
  for (const { id, bookerLoginId } of journal.visits.values()) {
    const visit = { refId: id, loginId: bookerLoginId };
    const isCancelled = statesById.get(id) === 'cancelled';
    yield { ...visit, type: 'visitBooked', canBeObsolete: isCancelled };
    if (journal.changedVisitIds.has(id)) {
      yield { ...visit, type: 'visitChanged', canBeObsolete: isCancelled };
    }
    if (journal.decidedIds.has(id)) yield { ...visit, type: 'visitConfirmed', canBeObsolete: true };
    if (isCancelled) yield { ...visit, type: 'visitCancelled', canBeObsolete: false };
  }
}

/** A household's first member links before the second, and must be told of the second's link. */
async function* deriveJoinMessages({ cluster, households }: RunContext): AsyncIterable<DueMessage> {
  const links = await cluster.db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['links.id', 'loginId', 'customerNo'])
    .execute();
  const linkIds = new Map(links.map((link) => [`${link.loginId} ${link.customerNo}`, link.id]));
  for (const { contract, members } of households) {
    const [{ loginId }, partner] = members;
    const refId = linkIds.get(`${partner.loginId} ${contract.customerNo}`);
    if (refId) yield { type: 'memberJoined', refId, loginId, canBeObsolete: false };
  }
}

/** Derives the messages that the run must have caused, without reading the outbox. */
export async function* deriveDueMessages(context: RunContext): AsyncIterable<DueMessage> {
  yield* deriveReminders(context);
  yield* deriveRefundMessages(context);
  yield* deriveVisitMessages(context);
  yield* deriveJoinMessages(context);
}
