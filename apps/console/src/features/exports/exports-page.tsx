import type { ExportQuery } from '@city-gas/contract/features/exports';
import type { CalendarDate } from '@city-gas/rules/calendar';
import {
  type ExportFormat,
  exportFormats,
  exportKinds,
  exportRoles,
} from '@city-gas/rules/exports';
import { isRoleAllowed } from '@city-gas/rules/staff';
import { MenuItem, Stack, TextField } from '@mui/material';
import { useState } from 'react';
import { useSession } from '../../api/auth-provider.ts';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { DownloadButton } from './download-button.tsx';
import { messages } from './messages.ts';

function ExportList({ today }: { today: CalendarDate }) {
  const t = useMessages(messages);
  const role = useSession()?.role;
  const [query, setQuery] = useState<ExportQuery>({ from: today, to: today, format: 'xlsx' });
  return (
    <>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1.5 }}>
        {(['from', 'to'] as const).map((name) => (
          <TextField
            key={name}
            type="date"
            label={t[name]}
            value={query[name]}
            onChange={(event) => setQuery({ ...query, [name]: event.target.value })}
            slotProps={{ inputLabel: { shrink: true } }}
            sx={{ width: 180 }}
          />
        ))}
        <TextField
          select
          label={t.format}
          value={query.format}
          onChange={(event) => setQuery({ ...query, format: event.target.value as ExportFormat })}
          sx={{ width: 240 }}
        >
          {exportFormats.map((format) => (
            <MenuItem key={format} value={format}>
              {t.formats[format]}
            </MenuItem>
          ))}
        </TextField>
      </Stack>
      <ItemTable
        items={exportKinds.filter((kind) => role && isRoleAllowed(role, [exportRoles[kind]]))}
        getKey={(kind) => kind}
        columns={[
          { label: t.kind, render: (kind) => <b>{t.kinds[kind]}</b> },
          { label: t.content, render: (kind) => t.contents[kind] },
          {
            label: t.file,
            align: 'right',
            render: (kind) => <DownloadButton kind={kind} query={query} />,
          },
        ]}
      />
    </>
  );
}

export function ExportsPage() {
  const t = useMessages(messages);
  const overview = useApiQuery('GET /office/overview', {});
  return (
    <Page title={t.title} description={t.description}>
      <QueryView query={overview}>{({ today }) => <ExportList today={today} />}</QueryView>
    </Page>
  );
}
