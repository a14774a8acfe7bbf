import type { Link } from '@city-gas/contract/features/links';
import type { MeterStatus } from '@city-gas/contract/features/readings';
import { readingRejectionTexts } from '@city-gas/rules/readings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { MeterPhotoField } from '../files/meter-photo-field';
import { UploadSubmitButton } from '../files/upload-submit-button';
import { EstimatedAmount } from '../insights/estimated-amount';
import { useEstimateFacts } from '../insights/queries';
import { getLinkLabel } from '../links/link-label';
import { MeterPicture } from './meter-picture';
import { PendingReviewBanner } from './pending-review-banner';
import { PreviousReading } from './previous-reading';
import { ReadingField } from './reading-field';
import { RelatedLinks } from './related-links';
import { openMeterReview } from './review-draft';
import { UsageLine } from './usage-line';
import { useReadingForm } from './use-reading-form';
import { ValueFeedback } from './value-feedback';

interface ReadingFormProps {
  link: Link;
  meter: MeterStatus;
  onSent: () => void;
}

export function ReadingForm({ link, meter, onSent }: ReadingFormProps) {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const format = useFormat();
  const { form, baseline, needsPhoto, submission, submitForm } = useReadingForm(
    link.customerNo,
    meter,
    onSent,
  );
  const [value, photos] = useWatch({ control: form.control, name: ['value', 'photos'] });
  const estimateFacts = useEstimateFacts(link.customerNo).data;
  const rejectionReason = meter.reading?.rejectionReason;

  function requestReview() {
    openMeterReview({ value, photos });
    form.reset();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={getLinkLabel(link)}
      relatedLinks={<RelatedLinks link={link} />}
      footer={
        <UploadSubmitButton
          form={form}
          name="photos"
          submission={submission}
          label={t('form.submit')}
          onPress={submitForm}
        />
      }
    >
      {rejectionReason && (
        <Banner
          tone="danger"
          title={t('form.rejected')}
          message={readingRejectionTexts[rejectionReason][language]}
        />
      )}
      <PendingReviewBanner customerNo={link.customerNo} />
      <PreviousReading meter={meter} />
      <MeterPicture />
      <Column gap="small">
        <ReadingField
          form={form}
          name="value"
          label={t('value')}
          hint={meter.window ? t('openUntil', { date: format.date(meter.window.end) }) : undefined}
        />
        <ValueFeedback
          input={value}
          baseline={baseline}
          hasFieldError={Boolean(form.formState.errors.value)}
          onCorrect={(corrected) => form.setValue('value', corrected, { shouldValidate: true })}
          onRequestReview={requestReview}
          renderUsage={(usageM3) => (
            <UsageLine usageM3={usageM3}>
              {estimateFacts && meter.previous && (
                <EstimatedAmount
                  usageM3={usageM3}
                  previous={meter.previous}
                  facts={estimateFacts}
                />
              )}
            </UsageLine>
          )}
        />
      </Column>
      <MeterPhotoField
        form={form}
        name="photos"
        hint={needsPhoto ? undefined : t('form.keepPhotoHint')}
      />
    </Screen>
  );
}
