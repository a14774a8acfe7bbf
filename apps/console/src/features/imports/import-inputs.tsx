import { getColumnLabel, listImportColumns } from '@city-gas/rules/import-columns';
import {
  type ImportEncoding,
  importEncodings,
  type ImportKind,
  importKinds,
} from '@city-gas/rules/imports';
import { Button, MenuItem, Stack, TextField } from '@mui/material';
import { type ChangeEvent, useRef } from 'react';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { SecondaryText } from '../../ui/fields.tsx';
import { messages } from './messages.ts';

export interface ImportSelection {
  kind: ImportKind;
  encoding: ImportEncoding;
  file: File | undefined;
}

interface ImportInputsProps {
  selection: ImportSelection;
  isDisabled: boolean;
  isMainAction: boolean;
  onChange: (selection: ImportSelection) => void;
}

function ColumnHint({ kind, isRequired }: { kind: ImportKind; isRequired: boolean }) {
  const t = useMessages(messages);
  const language = useLanguage();
  const labels = listImportColumns(kind)
    .filter((column) => column.isRequired === isRequired)
    .map((column) => getColumnLabel(kind, column.name, language));
  return (
    <SecondaryText>
      <b>{isRequired ? t.requiredColumns : t.optionalColumns}</b> {labels.join(', ')}
    </SecondaryText>
  );
}

export function ImportInputs({ selection, isDisabled, isMainAction, onChange }: ImportInputsProps) {
  const t = useMessages(messages);
  const fileInput = useRef<HTMLInputElement>(null);

  function selectFile(event: ChangeEvent<HTMLInputElement>) {
    onChange({ ...selection, file: event.target.files?.[0] });
    // Otherwise choosing the same file after correcting it would fire no event.
    event.target.value = '';
  }

  return (
    <Stack sx={{ gap: 0.5, mt: 1 }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5, mb: 1 }}>
        <TextField
          select
          label={t.kind}
          value={selection.kind}
          disabled={isDisabled}
          onChange={(event) => onChange({ ...selection, kind: event.target.value as ImportKind })}
          sx={{ width: 160, m: 0 }}
        >
          {importKinds.map((kind) => (
            <MenuItem key={kind} value={kind}>
              {t.kinds[kind]}
            </MenuItem>
          ))}
        </TextField>
        <TextField
          select
          label={t.encoding}
          value={selection.encoding}
          disabled={isDisabled}
          onChange={(event) =>
            onChange({ ...selection, encoding: event.target.value as ImportEncoding })
          }
          sx={{ width: 300, m: 0 }}
        >
          {importEncodings.map((encoding) => (
            <MenuItem key={encoding} value={encoding}>
              {t.encodings[encoding]}
            </MenuItem>
          ))}
        </TextField>
        <Button
          variant={isMainAction ? 'contained' : 'outlined'}
          disabled={isDisabled}
          onClick={() => fileInput.current?.click()}
        >
          {t.chooseFile}
        </Button>
        <input
          ref={fileInput}
          hidden
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          onChange={selectFile}
        />
        <SecondaryText>{t.limits}</SecondaryText>
      </Stack>
      <ColumnHint kind={selection.kind} isRequired />
      <ColumnHint kind={selection.kind} isRequired={false} />
    </Stack>
  );
}
