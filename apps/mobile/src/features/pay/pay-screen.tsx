import type { Link } from '@city-gas/contract/features/links';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { paymentClient } from '../../device/payment-browser';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { Text } from '../../ui/text';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { BillSelection, MethodFields } from './draft-fields';
import { PaymentBanner } from './payment-banner';
import { openGatewayPage, PendingActions } from './pending-actions';
import { useCheckout } from './queries';
import { type PaymentDraft, usePaymentDraft } from './use-payment-draft';

function showResult(payment: { id: string }): void {
  router.replace(`/payments/${payment.id}`);
}

function PayButton({ draft, isDisabled }: { draft: PaymentDraft; isDisabled: boolean }) {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const language = useLanguage();
  const submission = useSubmit('POST /payments', {
    async onSuccess(payment) {
      await openGatewayPage(payment);
      showResult(payment);
    },
  });

  function submitOrder(): void {
    if (!draft.validateOrder()) return;
    submission.submit({ body: { ...draft.order, client: paymentClient, language } });
  }

  return (
    <SubmitButton
      submission={submission}
      label={
        draft.order.amountKrw > 0
          ? t('submit', { amount: format.won(draft.order.amountKrw) })
          : t('submitWithoutAmount')
      }
      isDisabled={isDisabled}
      onPress={submitOrder}
    />
  );
}

function LinkedPayScreen({ link }: { link: Link }) {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const checkout = useCheckout(link.customerNo);
  const draft = usePaymentDraft(checkout.data);
  const pendingPayments = checkout.data?.pendingPayments ?? [];
  const hasSelectableBills = draft.selectableBills.length > 0;
  const hasNothingToPay = !hasSelectableBills && pendingPayments.length === 0;
  const canPay = hasSelectableBills && !pendingPayments.some((payment) => payment.isOwn);

  const mainAction = hasNothingToPay ? (
    <Button label={t('viewBills')} onPress={() => router.dismissTo('/bills')} />
  ) : (
    <PayButton draft={draft} isDisabled={!canPay} />
  );

  return (
    <Screen title={t('title')} subtitle={getLinkLabel(link)} footer={checkout.data && mainAction}>
      <QueryView query={checkout}>
        {({ owedBills }) => (
          <>
            {pendingPayments.map((payment) => (
              <PaymentBanner key={payment.id} payment={payment}>
                {payment.isOwn && (
                  <PendingActions paymentId={payment.id} onResult={() => showResult(payment)} />
                )}
              </PaymentBanner>
            ))}
            {hasNothingToPay && (
              <StatusMessage
                tone="success"
                title={t('empty.title')}
                message={t(owedBills.length > 0 ? 'empty.autoDebit' : 'empty.message')}
              />
            )}
            {owedBills.length > 0 && <BillSelection draft={draft} />}
            {canPay && (
              <>
                <DetailRow
                  label={t('total')}
                  value={<Text variant="title">{format.won(draft.order.amountKrw)}</Text>}
                />
                <MethodFields draft={draft} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function PayScreen() {
  const { t } = useTranslation('pay');
  return <RequireLink title={t('title')}>{(link) => <LinkedPayScreen link={link} />}</RequireLink>;
}
