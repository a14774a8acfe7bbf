import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { calendarDate } from '@city-gas/contract/fields';
import { type CalendarDate, getSeoulDate } from '@city-gas/rules/calendar';
import { exportFormats, type ExportKind, exportKinds } from '@city-gas/rules/exports';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import { createAuditEvent } from './audit-event.ts';
import { loadCipher } from './cipher.ts';
import { CommandError } from './command-error.ts';
import { runWithDatabase } from './database.ts';

function parseDateOption(text: string): CalendarDate {
  if (calendarDate.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected YYYY-MM-DD.');
}

async function exportFile(
  kind: ExportKind,
  filePath: string,
  options: { from?: CalendarDate; to?: CalendarDate },
) {
  const format = exportFormats.find(
    (candidate) => path.extname(filePath).toLowerCase() === `.${candidate}`,
  );
  if (!format) throw new CommandError('usage', `${filePath} must end in .xlsx or .csv.`);
  const auditEvent = createAuditEvent(`office export ${kind}`);
  const { from = getSeoulDate(auditEvent.now), to = from } = options;
  const cipher = kind === 'mandates' ? loadCipher() : undefined;

  // Loaded here, so that the other commands start without the xlsx writer.
  const { createExport } = await import('../src/features/exports/create-export.ts');
  // Renamed when it is complete, so that an ERP never reads half a file.
  const partialPath = `${filePath}.partial`;
  try {
    await runWithDatabase(async (db) => {
      const content = await createExport(db, { kind, from, to, format, cipher, auditEvent });
      await writeFile(partialPath, content);
    });
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
  console.log(`Exported ${kind} from ${from} to ${to} into ${filePath}.`);
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('export data for the ERP')
    .addArgument(new Argument('<kind>', 'what to export').choices(exportKinds))
    .argument('<file>', 'an .xlsx file for Excel, or a .csv file for a program')
    .option('--from <date>', 'the first Seoul date (default: today)', parseDateOption)
    .option('--to <date>', 'the last Seoul date (default: the first)', parseDateOption)
    .action(exportFile);
}
