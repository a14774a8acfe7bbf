import type { Visit } from '@city-gas/contract/features/visits';
import { formatVisitTime, isVisitOpen, visitTypeNames } from '@city-gas/rules/visits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useSubmit } from '../../api/use-submit';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirmation';
import { Column, Grid } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { ServiceCentreButton } from '../centres/service-centre-button';

/** Change and Cancel for an open visit, or the centre's phone once the cut-off has passed. */
export function VisitActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const cancellation = useSubmit('POST /visits/:id/cancel', {
    onSuccess: () => toast.success(t('cancel.cancelled')),
  });
  if (!isVisitOpen(visit.state)) return null;
  if (!visit.isChangeable) {
    return (
      <Banner message={t('cutoff.passed')}>
        <ServiceCentreButton centre={visit.centre} />
      </Banner>
    );
  }

  const description = `${visitTypeNames[visit.type][language]}, ${formatVisitTime(visit, language)}`;

  async function confirmCancellation() {
    const question = {
      title: t('cancel.title'),
      message: description,
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) cancellation.submit({ params: { id: visit.id } });
  }

  return (
    <Column>
      {cancellation.error && <Banner tone="danger" message={describeError(cancellation.error)} />}
      <Grid columnCount={2}>
        <Button
          variant="secondary"
          label={t('change.button')}
          accessibleName={`${t('change.button')}: ${description}`}
          onPress={() => router.push(`/visits/${visit.id}/change`)}
        />
        <Button
          variant="secondary"
          label={t('cancel.button')}
          accessibleName={`${t('cancel.button')}: ${description}`}
          isBusy={cancellation.isPending}
          onPress={confirmCancellation}
        />
      </Grid>
    </Column>
  );
}
