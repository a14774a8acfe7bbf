import type { CustomerMoney } from '@city-gas/contract/features/customers';
import { cardIssuerNames, paymentMethodNames } from '@city-gas/rules/pay';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { ItemTable } from '../../ui/item-table.tsx';
import { Section } from '../../ui/page.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { moneyMessages } from './money-messages.ts';

export function MoneyTab({ ledgerEntries, payments }: CustomerMoney) {
  const t = useMessages(moneyMessages);
  const language = useLanguage();
  const format = useFormat();
  return (
    <>
      <Section title={t.payments}>
        <ItemTable
          items={payments}
          getKey={(payment) => payment.id}
          columns={[
            { label: t.time, render: (payment) => format.dateTime(payment.createdAt) },
            { label: t.paidBy, render: (payment) => payment.userName },
            {
              label: t.method,
              render: ({ issuer, method }) =>
                (issuer ? cardIssuerNames[issuer] : paymentMethodNames[method])[language],
            },
            {
              label: t.state,
              render: (payment) => (
                <RecordState state={payment.status} label={t.paymentStatuses[payment.status]} />
              ),
            },
            { label: t.receiptNo, render: (payment) => payment.receiptNo },
            {
              label: t.refunded,
              align: 'right',
              render: ({ refundedKrw }) => refundedKrw && format.won(refundedKrw),
            },
            { label: t.amount, align: 'right', render: (payment) => format.won(payment.amountKrw) },
          ]}
        />
      </Section>
      <Section title={t.ledger}>
        <ItemTable
          items={ledgerEntries}
          getKey={(entry) => entry.id}
          columns={[
            { label: t.time, render: (entry) => format.dateTime(entry.receivedAt) },
            { label: t.kind, render: (entry) => t.ledgerKinds[entry.kind] },
            { label: t.period, render: (entry) => format.period(entry.period) },
            { label: t.reference, render: (entry) => entry.reference },
            { label: t.amount, align: 'right', render: (entry) => format.won(entry.amountKrw) },
          ]}
        />
      </Section>
    </>
  );
}
