import { linkReportTransitions } from '@city-gas/rules/links';
import { useMessages } from '../../i18n/messages.ts';
import { DecisionButtons } from '../../ui/decision-buttons.tsx';
import { CustomerLink, PhoneLink, SecondaryText } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

function Person({ name, phone }: { name: string | null; phone: string | null }) {
  return (
    <>
      {name}
      {phone && (
        <SecondaryText>
          <PhoneLink phone={phone} />
        </SecondaryText>
      )}
    </>
  );
}

export function LinkReportsPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const buildDecisions = (reportedName: string) => ({
    removed: {
      label: t.remove,
      successMessage: t.removed,
      isDestructive: true,
      dialog: { title: t.removeTitle(reportedName), description: t.removeDescription },
    },
    dismissed: { label: t.dismiss, successMessage: t.dismissed },
  });
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/link-reports"
        tabs={{ source: 'state', labels: t.states }}
        defaultQuery={{ state: 'received' }}
        emptyText={t.empty}
        columns={[
          { label: t.createdAt, render: (report) => format.dateTime(report.createdAt) },
          {
            label: t.customerNo,
            render: (report) => (
              <CustomerLink
                customerNo={report.customerNo}
                name={report.payerName}
                contractId={report.contractId}
              />
            ),
          },
          {
            label: t.reported,
            render: (report) => <Person name={report.reportedName} phone={report.reportedPhone} />,
          },
          {
            label: t.reporter,
            render: (report) => <Person name={report.reporterName} phone={report.reporterPhone} />,
          },
          {
            label: t.state,
            render: ({ state }) => <RecordState state={state} label={t.states[state]} />,
          },
          {
            label: t.actions,
            align: 'right',
            render: (report) => (
              <DecisionButtons
                endpoint="PATCH /office/link-reports/:id"
                item={report}
                transitions={linkReportTransitions}
                decisions={buildDecisions(report.reportedName)}
              />
            ),
          },
        ]}
      />
    </Page>
  );
}
