import type { ImportRun } from '@city-gas/contract/features/imports';
import { formatNumber } from '@city-gas/rules/format';
import { getColumnLabel } from '@city-gas/rules/import-columns';
import { describeImportCause } from '@city-gas/rules/import-errors';
import { Alert } from '@mui/material';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { ItemTable } from '../../ui/item-table.tsx';
import { DetailPanel } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

function ErrorList({ run }: { run: ImportRun }) {
  const t = useMessages(messages);
  const language = useLanguage();
  const { errors, errorCount } = run.summary;
  return (
    <>
      <Alert severity="error">
        {t.refused(formatNumber(errorCount))}{' '}
        {errorCount > errors.length && t.firstErrorsOnly(errors.length)}
      </Alert>
      <ItemTable
        items={errors}
        getKey={(error) => JSON.stringify(error)}
        columns={[
          { label: t.row, render: (error) => error.rowNo },
          {
            label: t.column,
            render: ({ column }) => column && getColumnLabel(run.kind, column, language),
          },
          { label: t.value, render: (error) => error.values.text },
          { label: t.cause, render: (error) => describeImportCause(error, language) },
        ]}
      />
    </>
  );
}

export function ImportResult({ run }: { run: ImportRun }) {
  const t = useMessages(messages);
  const format = useFormat();
  const { kind, state, summary } = run;
  const countNames = [
    'rowCount',
    'createdCount',
    'updatedCount',
    'unchangedCount',
    'errorCount',
  ] as const;
  const details = countNames.map((name) => ({
    label: t[name],
    value: formatNumber(summary[name]),
  }));
  if (kind !== 'contracts') details.push({ label: t.total, value: format.won(summary.totalKrw) });
  return (
    <>
      {summary.rowCount > 0 && <DetailPanel details={details} />}
      {summary.ignoredHeaders.length > 0 && (
        <Alert severity="warning">{t.ignoredColumns(summary.ignoredHeaders.join(', '))}</Alert>
      )}
      {state === 'previewed' && summary.unchangedCount === summary.rowCount && (
        <Alert severity="success">{t.nothingToImport}</Alert>
      )}
      {state === 'imported' && <Alert severity="success">{t.imported}</Alert>}
      {state === 'failed' && <Alert severity="error">{t.failed}</Alert>}
      {state === 'refused' && <ErrorList run={run} />}
    </>
  );
}
