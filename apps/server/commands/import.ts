import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { ImportRun } from '@city-gas/contract/features/imports';
import { formatNumber } from '@city-gas/rules/format';
import { type ImportKind, importKinds, MAX_WORKBOOK_MEGABYTES } from '@city-gas/rules/imports';
import { Argument, type Command } from 'commander';
import { formatImportError } from '../src/features/imports/format-error.ts';
import { parseEncoding } from '../src/features/imports/input/encoding.ts';
import { type ProgressListener, runImport } from '../src/features/imports/run-import.ts';
import { createAuditEvent } from './audit-event.ts';
import { CommandError } from './command-error.ts';
import { getDatabaseUrl, runWithDatabase } from './database.ts';

const PROGRESS_STEP_PERCENT = 5;

function createProgressPrinter(): ProgressListener {
  let printedPercent = 0;
  return ({ progressPercent, summary }) => {
    if (progressPercent < printedPercent + PROGRESS_STEP_PERCENT || progressPercent === 100) return;
    printedPercent = progressPercent;
    console.error(`${progressPercent}% (${formatNumber(summary.rowCount)} rows)`);
  };
}

function printSummary({ kind, summary }: ImportRun): void {
  const counts = [
    `${formatNumber(summary.createdCount)} new`,
    `${formatNumber(summary.updatedCount)} changed`,
    `${formatNumber(summary.unchangedCount)} unchanged`,
  ];
  console.log(`Rows: ${formatNumber(summary.rowCount)} (${counts.join(', ')})`);
  if (kind !== 'contracts') console.log(`Total: ${formatNumber(summary.totalKrw)} won`);
  if (summary.ignoredHeaders.length > 0)
    console.log(`Ignored columns: ${summary.ignoredHeaders.join(', ')}`);
}

async function importFile(
  kind: ImportKind,
  filePath: string,
  options: { encoding: string; preview: boolean },
) {
  const encoding = parseEncoding(options.encoding);
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile())
    throw new CommandError('usage', `${filePath} does not exist or is not a regular file.`);

  const job = {
    databaseUrl: getDatabaseUrl(),
    kind,
    source: { type: 'file', path: filePath, fileName: path.basename(filePath), encoding },
    isPreview: options.preview,
    auditEvent: createAuditEvent(`office import ${kind}`),
  } as const;
  const run = await runWithDatabase((db) => runImport(db, job, createProgressPrinter()));

  const { rowCount, errorCount, errors } = run.summary;
  if (rowCount > 0 || errorCount === 0) printSummary(run);
  for (const error of errors) console.error(formatImportError(error));
  if (errorCount > 0)
    throw new CommandError('refused', `Nothing was imported. Errors: ${formatNumber(errorCount)}`);
  console.log(run.isPreview ? 'Preview only. Nothing was imported.' : 'Imported.');
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('import a file, whole or not at all')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(importKinds))
    .argument('<file>', `a CSV file, or an xlsx file of up to ${MAX_WORKBOOK_MEGABYTES} MB`)
    .option('--encoding <label>', 'utf-8, euc-kr (CP949), utf-16le or utf-16be', 'utf-8')
    .option('--preview', 'print the counts, the total and the errors, and change nothing', false)
    .action(importFile);
}
