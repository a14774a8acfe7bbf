import type { UsageSegment } from '@city-gas/rules/bill-arithmetic';
import type { IssuedBill } from '@city-gas/rules/insights-explanation';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/request-error.ts';

function parseOptionalNumeric(value: string | null): number | null {
  return value === null ? null : Number(value);
}

export function convertBillRow(row: Selectable<DB['bills']>): IssuedBill {
  return {
    ...row,
    usageM3: Number(row.usageM3),
    correctionFactor: parseOptionalNumeric(row.correctionFactor),
    heatValue: parseOptionalNumeric(row.heatValue),
    energyMj: parseOptionalNumeric(row.energyMj),
    segments: row.segments as UsageSegment[] | null,
  };
}

/** Throws `notFound` unless the user is linked to the bill's contract. */
export function getLinkedBillRow(db: Database, userId: string, billId: string) {
  return db
    .selectFrom('bills')
    .innerJoin('links', 'links.contractId', 'bills.contractId')
    .selectAll('bills')
    .where('bills.id', '=', billId)
    .where('links.userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
