import type { ImportSummary } from '@city-gas/contract/features/imports';
import type { ImportError } from '@city-gas/rules/import-errors';
import { MAX_LISTED_ERROR_COUNT } from '@city-gas/rules/imports';
import { listIgnoredHeaders } from './input/header.ts';
import type { PlannedBatch } from './plan-batches.ts';

export function createEmptySummary(): ImportSummary {
  return {
    rowCount: 0,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    totalKrw: 0,
    ignoredHeaders: [],
    errorCount: 0,
    errors: [],
  };
}

export function addErrors(summary: ImportSummary, errors: ImportError[]): void {
  summary.errorCount += errors.length;
  summary.errors = [...summary.errors, ...errors]
    .sort((first, second) => (first.rowNo ?? 0) - (second.rowNo ?? 0))
    .slice(0, MAX_LISTED_ERROR_COUNT);
}

export function addBatch(summary: ImportSummary, { header, counts, errors }: PlannedBatch): void {
  summary.rowCount += counts.rowCount;
  summary.createdCount += counts.createdCount;
  summary.updatedCount += counts.updatedCount;
  summary.unchangedCount += counts.unchangedCount;
  summary.totalKrw += counts.totalKrw;
  summary.ignoredHeaders = listIgnoredHeaders(header);
  addErrors(summary, errors);
}
