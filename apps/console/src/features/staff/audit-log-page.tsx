import type { AuditEntry } from '@city-gas/contract/features/staff';
import type { Language } from '@city-gas/rules/languages';
import { unknownActor } from '@city-gas/rules/staff';
import { Box, Link, Stack } from '@mui/material';
import { useState } from 'react';
import { DateInput, SelectInput, TextInput } from 'react-admin';
import { useApiQuery } from '../../api/hooks.ts';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink, SecondaryText } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import {
  actionNames,
  auditMessages,
  denialNames,
  methodNames,
  resourceNames,
} from './audit-messages.ts';

const VISIBLE_CUSTOMER_COUNT = 2;

/** Decodes the query string, so that a search for a Korean name is readable. */
function formatTarget(target: string): string {
  const [path, queryString] = target.split('?');
  const filters = [...new URLSearchParams(queryString)]
    .filter(([name, value]) => value !== '' && name !== 'limit' && name !== 'cursor')
    .map(([name, value]) => `${name}=${value}`);
  return [path, ...filters].join(' ');
}

/** `action` is an endpoint key, or a command such as `office import bills`. */
function describeAction(action: string, language: Language): string {
  const [method = '', path = ''] = action.split(' ');
  const actionName = actionNames[`${method} ${path}`];
  if (actionName) return actionName[language];
  const resourceName = resourceNames[path.split('/')[2] ?? ''];
  const methodName = methodNames[method];
  return resourceName && methodName ? `${resourceName[language]} ${methodName[language]}` : action;
}

function ActionCell({ entry }: { entry: AuditEntry }) {
  const language = useLanguage();
  return (
    <Box sx={{ overflowWrap: 'anywhere' }}>
      {describeAction(entry.action, language)}
      {entry.target && <SecondaryText>{formatTarget(entry.target)}</SecondaryText>}
    </Box>
  );
}

function ResultCell({ refusalCode }: AuditEntry) {
  const t = useMessages(auditMessages);
  const language = useLanguage();
  if (!refusalCode) return t.succeeded;
  const denialName = denialNames[refusalCode];
  return denialName ? (
    <StateBadge tone="danger" label={denialName[language]} />
  ) : (
    <StateBadge tone="neutral" label={t.refused} />
  );
}

function CustomersCell({ customerNos }: AuditEntry) {
  const t = useMessages(auditMessages);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNos = isExpanded ? customerNos : customerNos.slice(0, VISIBLE_CUSTOMER_COUNT);
  const hiddenCount = customerNos.length - visibleNos.length;
  return (
    <Stack
      direction="row"
      sx={{ flexWrap: 'wrap', columnGap: 1.5, maxWidth: 300, maxHeight: 240, overflow: 'auto' }}
    >
      {visibleNos.map((customerNo) => (
        <CustomerLink key={customerNo} customerNo={customerNo} contractId={null} />
      ))}
      {hiddenCount > 0 && (
        <Link component="button" variant="body2" onClick={() => setIsExpanded(true)}>
          {t.moreCustomers(hiddenCount)}
        </Link>
      )}
    </Stack>
  );
}

export function AuditLogPage() {
  const t = useMessages(auditMessages);
  const format = useFormat();
  const members = useApiQuery('GET /office/staff', {}).data?.items ?? [];
  const apiKeys = useApiQuery('GET /office/api-keys', {}).data?.items ?? [];

  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/audit-log"
        filters={[
          <TextInput key="customerNo" source="customerNo" label={t.customerNo} alwaysOn />,
          <SelectInput
            key="actorId"
            source="actorId"
            label={t.actor}
            choices={[...members, ...apiKeys]}
            translateChoice={false}
            alwaysOn
          />,
          <DateInput key="date" source="date" label={t.date} alwaysOn />,
        ]}
        columns={[
          { label: t.occurredAt, render: (entry) => format.dateTime(entry.occurredAt) },
          {
            label: t.actor,
            render: (entry) => (
              <>
                <b>{entry.actorId === unknownActor.id ? t.unknownActor : entry.actorName}</b>
                <SecondaryText>{entry.ip}</SecondaryText>
              </>
            ),
          },
          { label: t.action, render: (entry) => <ActionCell entry={entry} /> },
          { label: t.result, render: (entry) => <ResultCell {...entry} /> },
          { label: t.customerNo, render: (entry) => <CustomersCell {...entry} /> },
        ]}
      />
    </Page>
  );
}
