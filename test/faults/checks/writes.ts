import type { CheckResult, RunContext } from '../context.ts';
import { listImportedRows } from '../imports.ts';
import { countKeys, listDifferences } from './compare.ts';

async function* verifyPayments({ cluster, journal }: RunContext) {
  const rows = await cluster.db.selectFrom('payments').selectAll().execute();
  for (const row of rows) if (row.status === 'pending') yield `Payment ${row.id} is still pending`;
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { id, amountKrw, status, receiptNo } of journal.payments.values()) {
    const row = rowsById.get(id);
    if (row?.amountKrw !== amountKrw) yield `Payment ${id} of ${amountKrw} won is not stored`;
    else if (status === 'approved' && (row.status !== status || row.receiptNo !== receiptNo)) {
      yield `Payment ${id} had receipt ${receiptNo}, and is now ${row.status} with ${row.receiptNo}`;
    }
  }
}

async function* verifyVisits({ cluster, journal }: RunContext) {
  const rows = await cluster.db
    .selectFrom('visits')
    .innerJoin('contracts', 'contracts.id', 'visits.contractId')
    .select(['note', 'date', 'slot', 'state', 'endsOn'])
    .execute();
  const rowsByNote = Map.groupBy(rows, (row) => row.note);
  for (const [note, { id, date, slot, state }] of journal.visits) {
    const matches = rowsByNote.get(note) ?? [];
    if (matches.length !== 1) yield `${note} is stored ${matches.length} times`;
    for (const row of matches) {
      if (row.date !== date || row.slot !== slot) yield `${note} is not on ${date} ${slot}`;
      // The end of a contract cancels its visits.
      const shouldBeCancelled = state === 'cancelled' || row.endsOn !== null;
      if (shouldBeCancelled !== (row.state === 'cancelled')) yield `${note} is ${row.state}`;
      if (journal.decidedIds.has(id) && row.state === 'requested') yield `${note} is not confirmed`;
    }
  }
}

async function* verifyReadings({ cluster, journal }: RunContext) {
  const rows = await cluster.db.selectFrom('readings').selectAll().execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const [id, values] of journal.readingValues) {
    const row = rowsById.get(id);
    if (!row || !values.includes(row.value)) yield `Reading ${id} is not ${values.join(' or ')}`;
  }
  for (const { id, state, photoId } of rows) {
    if (!cluster.providers.s3.objectKeys.has(String(photoId))) yield `Reading ${id} has no photo`;
    if (journal.decidedIds.has(id) && state !== 'accepted') yield `Reading ${id} is not accepted`;
  }
}

async function* verifyLinks({ cluster, journal }: RunContext) {
  const rows = await cluster.db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['loginId', 'customerNo'])
    .execute();
  const storedKeys = new Set(rows.map((row) => `${row.loginId} ${row.customerNo}`));
  for (const [key, shouldExist] of journal.links) {
    if (storedKeys.has(key) === shouldExist) continue;
    yield `Link ${key} is ${shouldExist ? 'missing' : 'not removed'}`;
  }
}

/** A push token is its member's login ID. The server drops one that Expo rejects. */
async function* verifyDevices({ cluster, households }: RunContext) {
  const rows = await cluster.db.selectFrom('devices').select('pushToken').execute();
  const storedTokens = new Set(rows.map((row) => row.pushToken));
  for (const { api, loginId } of households.flatMap((household) => household.members)) {
    if (!api || cluster.providers.expoPush.ticketErrors.has(loginId)) continue;
    if (!storedTokens.has(loginId)) yield `The device of ${loginId} is missing`;
  }
}

async function* verifyReports({ cluster, journal }: RunContext) {
  const rows = await cluster.db.selectFrom('reports').select(['id', 'location', 'state']).execute();
  const rowCounts = countKeys(rows.map((row) => row.location));
  for (const [location, id] of journal.reportIds) {
    const rowCount = rowCounts.get(location) ?? 0;
    if (rowCount !== 1) yield `Report ${id} is stored ${rowCount} times`;
  }
  for (const { id, state } of rows) {
    if (journal.decidedIds.has(id) && state === 'received')
      yield `Report ${id} is not acknowledged`;
  }
}

/** Each acknowledged row of a bill must be its current amount or one revision, in the same order. */
async function* verifyBills(context: RunContext) {
  const { db } = context.cluster;
  const revisions = await db
    .selectFrom('billRevisions')
    .select(['billId as id', 'amountKrw'])
    .orderBy('billRevisions.id')
    .execute();
  const bills = await db.selectFrom('bills').select(['id', 'amountKrw']).execute();
  const formatHistories = (rows: Record<string, unknown>[]) =>
    new Map(
      Map.groupBy(rows, (row) => String(row.id))
        .entries()
        .map(([id, versions]) => [id, versions.map((row) => row.amountKrw).join(' then ')]),
    );
  yield* listDifferences(
    'Amounts of',
    formatHistories(listImportedRows(context, 'bills')),
    formatHistories([...revisions, ...bills]),
  );
}

async function* verifyReceipts(context: RunContext) {
  const entries = await context.cluster.db
    .selectFrom('ledgerEntries')
    .select(['reference as receiptNo', 'billId', 'amountKrw'])
    .where('kind', '<>', 'app')
    .execute();
  const countReceipts = (rows: Record<string, unknown>[]) =>
    countKeys(rows.map((row) => [row.receiptNo, row.billId, row.amountKrw].join(' ')));
  const receipts = listImportedRows(context, 'receipts');
  yield* listDifferences('Ledger entries for', countReceipts(receipts), countReceipts(entries));
}

const verifiers = [
  verifyPayments,
  verifyVisits,
  verifyReadings,
  verifyLinks,
  verifyDevices,
  verifyReports,
  verifyBills,
  verifyReceipts,
];

/** Compares the database with the replies that the clients got. */
export async function checkWrites(context: RunContext): Promise<CheckResult> {
  const { journal } = context;
  const violations = [...journal.replayMismatches];
  for (const verifyRows of verifiers) {
    for await (const violation of verifyRows(context)) violations.push(violation);
  }
  const billIds = listImportedRows(context, 'bills').map((row) => row.id);
  return {
    violations,
    figures: {
      payments: journal.payments.size,
      bookings: journal.visits.size,
      readings: journal.readingValues.size,
      links: journal.links.size,
      'bill corrections': billIds.length - new Set(billIds).size,
      'bank receipts': listImportedRows(context, 'receipts').length,
      'tenant changes': listImportedRows(context, 'contracts').filter((row) => row.endsOn).length,
    },
  };
}
