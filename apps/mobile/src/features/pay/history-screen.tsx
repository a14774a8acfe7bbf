import type { Link } from '@city-gas/contract/features/links';
import type { Payment } from '@city-gas/contract/features/pay';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '../../api/use-api-query';
import { useFormat } from '../../i18n/use-format';
import { PagedList } from '../../ui/query-view';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { CertificatesLink } from '../papers/certificates-link';
import { PaymentStatusBadge, usePaymentLabels } from './payment-labels';

function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { payer, method } = usePaymentLabels(payment);
  const subtitleLines = [`${payer} · ${method}`];
  if (payment.refund?.state === 'refunded') {
    subtitleLines.push(t('refund.summary', { amount: format.won(payment.refund.amountKrw) }));
  }
  return (
    <ListRow
      title={format.dayOf(payment.approvedAt ?? payment.createdAt)}
      subtitle={subtitleLines.join('\n')}
      value={format.won(payment.amountKrw)}
      badge={<PaymentStatusBadge status={payment.status} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}

function LinkedHistoryScreen({ link }: { link: Link }) {
  const { t } = useTranslation('pay');
  const payments = useApiPages('GET /customers/:no/payments', {
    params: { no: link.customerNo },
    query: {},
  });
  return (
    <Screen title={t('history.title')} subtitle={getLinkLabel(link)}>
      <CertificatesLink />
      <PagedList
        query={payments}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        emptyState={
          <StatusMessage
            icon={ReceiptText}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('pay');
  return (
    <RequireLink title={t('history.title')}>
      {(link) => <LinkedHistoryScreen link={link} />}
    </RequireLink>
  );
}
