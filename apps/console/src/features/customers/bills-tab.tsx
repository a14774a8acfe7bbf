import type { CustomerMoney } from '@city-gas/contract/features/customers';
import { formatUsage } from '@city-gas/rules/format';
import { useMessages } from '../../i18n/messages.ts';
import { SecondaryText } from '../../ui/fields.tsx';
import { ItemTable } from '../../ui/item-table.tsx';
import { DetailPanel } from '../../ui/page.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages as autoDebitMessages } from '../auto-debit/messages.ts';
import { moneyMessages } from './money-messages.ts';

function BillPeriod({ period, revisions }: CustomerMoney['bills'][number]) {
  const t = useMessages(moneyMessages);
  const format = useFormat();
  return (
    <>
      <b>{format.period(period)}</b>
      {revisions.map((revision) => (
        <SecondaryText key={revision.id}>
          {t.correctedFrom(format.dateTime(revision.replacedAt))}
          <br />
          {[
            format.period(revision.period),
            formatUsage(revision.usageM3),
            format.won(revision.amountKrw),
            format.date(revision.dueDate),
          ].join(' · ')}
        </SecondaryText>
      ))}
    </>
  );
}

export function BillsTab({ owedKrw, creditKrw, autoDebitState, bills }: CustomerMoney) {
  const t = useMessages(moneyMessages);
  const autoDebitStates = useMessages(autoDebitMessages).states;
  const format = useFormat();
  return (
    <>
      <DetailPanel
        details={[
          { label: t.totalOwed, value: format.won(owedKrw) },
          { label: t.credit, value: format.won(creditKrw) },
          {
            label: t.autoDebit,
            value: autoDebitState && (
              <RecordState state={autoDebitState} label={autoDebitStates[autoDebitState]} />
            ),
          },
        ]}
      />
      <ItemTable
        items={bills}
        getKey={(bill) => bill.id}
        columns={[
          { label: t.period, render: (bill) => <BillPeriod {...bill} /> },
          { label: t.billId, render: (bill) => bill.id },
          { label: t.dueDate, render: (bill) => format.date(bill.dueDate) },
          {
            label: t.state,
            render: (bill) => (
              <RecordState state={bill.status} label={t.billStatuses[bill.status]} />
            ),
          },
          { label: t.usage, align: 'right', render: (bill) => formatUsage(bill.usageM3) },
          { label: t.billedAmount, align: 'right', render: (bill) => format.won(bill.amountKrw) },
          {
            label: t.owed,
            align: 'right',
            render: (bill) => (bill.owedKrw > 0 ? <b>{format.won(bill.owedKrw)}</b> : null),
          },
        ]}
      />
    </>
  );
}
