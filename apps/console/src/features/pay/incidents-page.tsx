import type { PaymentIncident } from '@city-gas/contract/features/pay';
import { incidentTransitions, MAX_INCIDENT_NOTE_LENGTH } from '@city-gas/rules/pay';
import { maxLength, required, TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { DecisionButtons } from '../../ui/decision-buttons.tsx';
import { CustomerLink, SecondaryText } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

function ProblemCell({ incident }: { incident: PaymentIncident }) {
  const t = useMessages(messages);
  const format = useFormat();
  const { name, advice } = t.kinds[incident.kind];
  return (
    <>
      <strong>{name}</strong>
      <div>{advice}</div>
      {incident.unreconciledDate && (
        <SecondaryText>{t.paymentsOf(format.date(incident.unreconciledDate))}</SecondaryText>
      )}
      {incident.orderId && <SecondaryText>{t.order(incident.orderId)}</SecondaryText>}
      {incident.receiptNo && <SecondaryText>{t.receipt(incident.receiptNo)}</SecondaryText>}
    </>
  );
}

function ResolutionCell({ incident }: { incident: PaymentIncident }) {
  const t = useMessages(messages);
  if (incident.state === 'resolved') {
    return (
      <>
        <StateBadge tone="success" label={t.states.resolved} />
        <SecondaryText>{incident.note ?? t.resolvedByRetry}</SecondaryText>
      </>
    );
  }
  const dialog = {
    title: t.resolveTitle,
    description: t.resolveDescription,
    defaultValues: { note: '' },
    inputs: (
      <TextInput
        source="note"
        label={t.note}
        multiline
        minRows={3}
        validate={[required(), maxLength(MAX_INCIDENT_NOTE_LENGTH)]}
      />
    ),
  };
  return (
    <DecisionButtons
      endpoint="PATCH /office/payment-incidents/:id"
      item={incident}
      transitions={incidentTransitions}
      decisions={{ resolved: { label: t.resolve, successMessage: t.resolved, dialog } }}
    />
  );
}

export function IncidentsPage() {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/payment-incidents"
        tabs={{ source: 'state', labels: t.states }}
        defaultQuery={{ state: 'open' }}
        emptyText={t.empty}
        columns={[
          { label: t.detectedAt, render: ({ createdAt }) => format.dateTime(createdAt) },
          { label: t.problem, render: (incident) => <ProblemCell incident={incident} /> },
          {
            label: t.customer,
            render: ({ customerNo, contractId }) =>
              customerNo && <CustomerLink customerNo={customerNo} contractId={contractId} />,
          },
          {
            label: t.ourAmount,
            align: 'right',
            render: ({ expectedKrw }) => (expectedKrw === null ? null : format.won(expectedKrw)),
          },
          {
            label: t.gatewayAmount,
            align: 'right',
            render: ({ gatewayKrw }) => (gatewayKrw === null ? null : format.won(gatewayKrw)),
          },
          {
            label: t.resolution,
            align: 'right',
            render: (incident) => <ResolutionCell incident={incident} />,
          },
        ]}
      />
    </Page>
  );
}
