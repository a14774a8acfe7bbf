import type { Payment } from '@city-gas/contract/features/pay';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { selectCustomerNo } from '../../session';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { goHome, Screen } from '../../ui/screen';
import { PendingActions } from './pending-actions';
import { usePayment } from './queries';
import { Receipt } from './receipt';

function returnToPayScreen(customerNo: string): void {
  selectCustomerNo(customerNo);
  router.replace('/pay');
}

function ResultActions({ payment, onResult }: { payment: Payment; onResult: () => void }) {
  const { t } = useTranslation(['pay', 'general']);
  if (payment.status === 'pending' && payment.isOwn) {
    return <PendingActions paymentId={payment.id} onResult={onResult} />;
  }
  if (payment.status === 'failed' || payment.status === 'cancelled') {
    return (
      <Button label={t('result.payAgain')} onPress={() => returnToPayScreen(payment.customerNo)} />
    );
  }
  return <Button label={t('general:goHome')} onPress={goHome} />;
}

export function ResultScreen() {
  const { t } = useTranslation('pay');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePayment(id);

  const { submit: markSeen } = useSubmit('PUT /payments/:id/seen');
  const isUnseenReceipt = query.data?.status === 'approved' && query.data.hasUnseenResult;
  useEffect(() => {
    if (isUnseenReceipt) markSeen({ params: { id } });
  }, [isUnseenReceipt, id, markSeen]);

  return (
    <Screen
      title={t('result.title')}
      footer={
        query.data && <ResultActions payment={query.data} onResult={() => void query.refetch()} />
      }
    >
      <QueryView query={query}>{(payment) => <Receipt payment={payment} />}</QueryView>
    </Screen>
  );
}
