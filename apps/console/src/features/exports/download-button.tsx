import type { ApiClient } from '@city-gas/contract/client';
import type { ExportQuery } from '@city-gas/contract/features/exports';
import { type ExportKind, getExportFileName } from '@city-gas/rules/exports';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useApiClient } from '../../api/hooks.ts';
import { useErrorTranslator } from '../../i18n/errors.ts';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

/** Fetches the file instead of linking to it, because a browser does not show why a download failed. */
async function downloadExport(api: ApiClient, kind: ExportKind, query: ExportQuery): Promise<void> {
  const content = await api(`GET /office/exports/${kind}`, {
    query,
    responseType: 'arraybuffer',
    timeout: 0,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = getExportFileName(kind, query);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function DownloadButton({ kind, query }: { kind: ExportKind; query: ExportQuery }) {
  const t = useMessages(messages);
  const api = useApiClient();
  const notify = useNotify();
  const translateError = useErrorTranslator();
  const download = useMutation({
    mutationFn: () => downloadExport(api, kind, query),
    onError: (error) => notify(translateError(error), { type: 'error' }),
  });
  return (
    <Button
      variant="outlined"
      size="small"
      startIcon={<DownloadIcon />}
      aria-label={`${t.kinds[kind]} ${t.download}`}
      disabled={!query.from || !query.to}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {t.download}
    </Button>
  );
}
