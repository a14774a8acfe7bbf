import { formatNumber } from '@city-gas/rules/format';
import { type ImportEncoding, importKinds, isUploadTooLarge } from '@city-gas/rules/imports';
import { Alert, Button } from '@mui/material';
import { useState } from 'react';
import { useRefresh, useStore } from 'react-admin';
import { useSearchParams } from 'react-router-dom';
import { useApiMutation } from '../../api/hooks.ts';
import { useErrorTranslator } from '../../i18n/errors.ts';
import { useMessages } from '../../i18n/messages.ts';
import { Page, Section } from '../../ui/page.tsx';
import { ImportHistory } from './import-history.tsx';
import { ImportInputs, type ImportSelection } from './import-inputs.tsx';
import { ImportProgress } from './import-progress.tsx';
import { ImportResult } from './import-result.tsx';
import { messages } from './messages.ts';

export function ImportsPage() {
  const t = useMessages(messages);
  const translateError = useErrorTranslator();
  const refresh = useRefresh();
  const [searchParams] = useSearchParams();
  const [kind, setKind] = useState(
    importKinds.find((importKind) => importKind === searchParams.get('kind')) ?? 'contracts',
  );
  const [encoding, setEncoding] = useStore<ImportEncoding>('imports.encoding', 'utf-8');
  const [file, setFile] = useState<File>();
  const [uploadPercent, setUploadPercent] = useState(0);
  const upload = useApiMutation('POST /office/imports/files/:kind', { isErrorRendered: true });
  const run = upload.data;
  const changeCount =
    run?.state === 'previewed' ? run.summary.createdCount + run.summary.updatedCount : 0;

  function sendFile({ kind, encoding, file }: ImportSelection, isPreview: boolean) {
    if (!file || isUploadTooLarge(file)) return;
    setUploadPercent(0);
    upload.mutate(
      {
        params: { kind },
        query: { fileName: file.name, encoding, isPreview: String(isPreview) },
        body: file,
        // The server answers when the whole file is done.
        timeout: 0,
        onUploadProgress: ({ progress = 0 }) => setUploadPercent(Math.floor(progress * 100)),
      },
      { onError: refresh },
    );
  }

  function previewSelection(selection: ImportSelection) {
    // After an import, a change of kind or encoding is meant for the next file.
    const nextFile =
      run?.state === 'imported' && selection.file === file ? undefined : selection.file;
    setKind(selection.kind);
    setEncoding(selection.encoding);
    setFile(nextFile);
    upload.reset();
    sendFile({ ...selection, file: nextFile }, true);
  }

  const commitButton = changeCount > 0 && (
    <Button variant="contained" onClick={() => sendFile({ kind, encoding, file }, false)}>
      {t.commit(formatNumber(changeCount))}
    </Button>
  );

  return (
    <Page title={t.title} description={t.description}>
      <ImportInputs
        selection={{ kind, encoding, file }}
        isDisabled={upload.isPending}
        isMainAction={changeCount === 0}
        onChange={previewSelection}
      />
      {file && (
        <Section
          title={run?.isPreview ? `${t.preview}: ${file.name}` : file.name}
          actions={commitButton}
        >
          {isUploadTooLarge(file) && <Alert severity="error">{t.fileTooLarge}</Alert>}
          {upload.isPending && <ImportProgress file={file} uploadPercent={uploadPercent} />}
          {upload.isError && (
            <Alert severity="error">
              {translateError(upload.error)} {t.requestFailed}
            </Alert>
          )}
          {run && <ImportResult run={run} />}
        </Section>
      )}
      <ImportHistory />
    </Page>
  );
}
