import type { ItemOf } from '../../api/data-provider.ts';
import { useMessages } from '../../i18n/messages.ts';
import { CustomerLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { missingResultsMessages } from './missing-results-messages.ts';

/** Imports the receipt that the bank's file would hold for a bounced debit. */
function RecordBounceButton({ bill }: { bill: ItemOf<'GET /office/auto-debits/missing-results'> }) {
  const t = useMessages(missingResultsMessages);
  const receipt = {
    receiptNo: 'recorded-by-staff',
    billId: bill.id,
    kind: 'autoDebit',
    amountKrw: 0,
    receivedOn: bill.dueDate,
  };
  return (
    <FormDialogButton
      endpoint="POST /office/imports/batches/:kind"
      label={t.recordBounce}
      title={t.bounceTitle(bill.payerName)}
      description={t.bounceDescription}
      defaultValues={{}}
      buildRequest={() => ({ params: { kind: 'receipts' as const }, body: { rows: [receipt] } })}
      submitLabel={t.recordBounce}
      successMessage={t.bounceRecorded}
    />
  );
}

export function MissingResultsPage() {
  const t = useMessages(missingResultsMessages);
  const format = useFormat();
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/auto-debits/missing-results"
        emptyText={t.empty}
        columns={[
          { label: t.dueDate, render: ({ dueDate }) => format.date(dueDate) },
          {
            label: t.customerNo,
            render: ({ customerNo, payerName, contractId }) => (
              <CustomerLink customerNo={customerNo} name={payerName} contractId={contractId} />
            ),
          },
          { label: t.period, render: ({ period }) => format.period(period) },
          { label: t.billId, render: ({ id }) => id },
          { label: t.owed, align: 'right', render: ({ owedKrw }) => format.won(owedKrw) },
          {
            label: t.actions,
            align: 'right',
            render: (bill) => <RecordBounceButton bill={bill} />,
          },
        ]}
      />
    </Page>
  );
}
