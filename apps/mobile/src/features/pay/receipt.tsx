import type { Payment } from '@city-gas/contract/features/pay';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/layout';
import { DetailRow, List, ListRow } from '../../ui/rows';
import { StatusMessage } from '../../ui/status-message';
import { openBill } from '../bills/bill-list';
import { ReceiptPdfButton } from '../papers/pdf-buttons';
import { PaymentStatusBadge, usePaymentLabels, usePaymentOutcome } from './payment-labels';

export function Receipt({ payment }: { payment: Payment }) {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const labels = usePaymentLabels(payment);
  const { refund } = payment;
  return (
    <>
      <StatusMessage {...usePaymentOutcome(payment)} />
      {refund && (
        <Banner
          title={t('refund.title', { amount: format.won(refund.amountKrw) })}
          message={t(`refund.${refund.state}`)}
        />
      )}
      <Panel>
        <DetailRow label={t('receipt.amount')} value={format.won(payment.amountKrw)} />
        <DetailRow label={t('method')} value={labels.method} />
        <DetailRow
          label={t('receipt.time')}
          value={format.dateTime(payment.approvedAt ?? payment.createdAt)}
        />
        <DetailRow label={t('receipt.payer')} value={labels.payer} />
        <DetailRow label={t('receipt.customerNo')} value={payment.customerNo} />
      </Panel>
      <List>
        {payment.bills.map((bill) => (
          <ListRow
            key={bill.id}
            title={format.period(bill.period)}
            subtitle={format.won(bill.amountKrw)}
            badge={payment.status === 'approved' && <PaymentStatusBadge status="approved" />}
            onPress={() => openBill(bill)}
          />
        ))}
      </List>
      {payment.status === 'approved' && <ReceiptPdfButton payment={payment} />}
    </>
  );
}
