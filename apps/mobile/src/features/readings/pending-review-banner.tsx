import { isRequestOpen } from '@city-gas/rules/requests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useRequests } from '../requests/queries';

export function PendingReviewBanner({ customerNo }: { customerNo: string }) {
  const { t } = useTranslation('readings');
  const review = useRequests(customerNo).data?.find(
    ({ kind, state }) => kind === 'meterReview' && isRequestOpen(state),
  );
  if (!review) return null;
  return (
    <Banner tone="warning" message={t('form.reviewPending')}>
      <Button
        variant="secondary"
        label={t('form.viewReview')}
        onPress={() => router.push(`/requests/${review.id}`)}
      />
    </Banner>
  );
}
