import type { OfficeReading, Reading } from '@city-gas/contract/features/readings';
import { getUsageM3 } from '@city-gas/rules/readings-value';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { createNotFoundError } from '../../http/request-error.ts';

export function selectReadings(db: Database) {
  return db
    .selectFrom('readings')
    .innerJoin('contracts', 'contracts.id', 'readings.contractId')
    .selectAll('readings')
    .select(['contracts.customerNo', 'contracts.payerName', 'contracts.address']);
}

type ReadingRow = InferResult<ReturnType<typeof selectReadings>>[number];

export function getReadingRow(db: Database, id: string): Promise<ReadingRow> {
  return selectReadings(db)
    .where('readings.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function serializeReading(row: ReadingRow): Reading {
  return {
    ...row,
    usageM3: getUsageM3(row.value, row.previousValue),
    photoUrl: row.photoId && `/customers/${row.customerNo}/readings/${row.id}/photo`,
    submittedAt: row.submittedAt.toISOString(),
  };
}

export function serializeOfficeReading(row: ReadingRow): OfficeReading {
  const reading = serializeReading(row);
  return {
    ...row,
    ...reading,
    contractId: String(row.contractId),
    photoUrl: reading.photoUrl && `/office${reading.photoUrl}`,
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}
