import type { Customer } from '@city-gas/contract/features/customers';
import { requestKindNames } from '@city-gas/rules/requests';
import { visitSlotNames, visitStateNames, visitTypeNames } from '@city-gas/rules/visits';
import { useHasRole } from '../../api/auth-provider.ts';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { PageLink } from '../../ui/fields.tsx';
import { ItemTable } from '../../ui/item-table.tsx';
import { Section } from '../../ui/page.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages as readingMessages } from '../readings/messages.ts';
import { RequestStateBadge } from '../requests/request-state-badge.tsx';
import { messages } from './messages.ts';

function RequestKind({ id, kind }: Customer['requests'][number]) {
  const name = requestKindNames[kind][useLanguage()];
  return useHasRole(['billing']) ? <PageLink to={`/requests/${id}`}>{name}</PageLink> : name;
}

export function ActivityTab({ visits, readings, requests }: Customer) {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  return (
    <>
      <Section title={t.visits}>
        <ItemTable
          items={visits}
          getKey={(visit) => visit.id}
          columns={[
            {
              label: t.visitTime,
              render: ({ date, slot }) => `${format.date(date)} ${visitSlotNames[slot][language]}`,
            },
            { label: t.kind, render: (visit) => visitTypeNames[visit.type][language] },
            {
              label: t.state,
              render: ({ state }) => (
                <RecordState state={state} label={visitStateNames[state][language]} />
              ),
            },
            { label: t.technician, render: (visit) => visit.technicianName },
            { label: t.note, render: (visit) => visit.note },
          ]}
        />
      </Section>
      <Section title={t.requests}>
        <ItemTable
          items={requests}
          getKey={(request) => request.id}
          columns={[
            { label: t.submittedAt, render: (request) => format.dateTime(request.createdAt) },
            { label: t.kind, render: (request) => <RequestKind {...request} /> },
            { label: t.state, render: ({ state }) => <RequestStateBadge state={state} /> },
          ]}
        />
      </Section>
      <Section title={t.readings}>
        <ItemTable
          items={readings}
          getKey={(reading) => reading.id}
          columns={[
            { label: t.submittedAt, render: (reading) => format.dateTime(reading.submittedAt) },
            { label: t.readingValue, render: (reading) => reading.value },
            {
              label: t.state,
              render: ({ state }) => (
                <RecordState state={state} label={readingMessages[language].states[state]} />
              ),
            },
          ]}
        />
      </Section>
    </>
  );
}
