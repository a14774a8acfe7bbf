import type { Link } from '@city-gas/contract/features/links';
import type { MeterStatus } from '@city-gas/contract/features/readings';
import { parseReading } from '@city-gas/rules/readings-value';
import { checkReviewValue, MAX_REQUEST_TEXT_LENGTH } from '@city-gas/rules/requests';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createOptionalTextSchema, createRuleSchema } from '../../forms/schemas';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { Screen } from '../../ui/screen';
import { MeterPhotoField } from '../files/meter-photo-field';
import { UploadSubmitButton } from '../files/upload-submit-button';
import { getFileIds, requiredPhotoSchema, type Upload } from '../files/uploads';
import { PreviousReading } from '../readings/previous-reading';
import { ReadingField } from '../readings/reading-field';
import { useReviewDraft } from '../readings/review-draft';
import { useRequestSubmission } from './queries';

export function MeterReviewForm({
  link,
  title,
  meter,
}: {
  link: Link;
  title: string;
  meter: MeterStatus;
}) {
  const { t } = useTranslation(['requests', 'readings']);
  const draft = useReviewDraft();
  const form = useAppForm({
    defaultValues: { readingValue: '', attachments: [] as Upload[], body: '' },
    schemas: {
      readingValue: createRuleSchema((input: string) => {
        const reading = parseReading(input);
        return reading.ok
          ? checkReviewValue(reading.value, meter.previous?.value ?? null)
          : reading;
      }),
      attachments: requiredPhotoSchema,
      body: createOptionalTextSchema(MAX_REQUEST_TEXT_LENGTH),
    },
  });

  // As default values the draft would not be dirty, and leaving would discard it without asking.
  const { setValue } = form;
  useEffect(() => {
    setValue('readingValue', draft.value, { shouldDirty: true });
    setValue('attachments', draft.photos, { shouldDirty: true });
  }, [draft, setValue]);

  const submission = useRequestSubmission(form);
  const submitForm = form.handleSubmit((values) =>
    submission.submit({
      params: { no: link.customerNo },
      body: { ...values, kind: 'meterReview', attachments: getFileIds(values.attachments) },
    }),
  );

  return (
    <Screen
      title={title}
      subtitle={t('meterReview.summary')}
      footer={
        <UploadSubmitButton
          form={form}
          name="attachments"
          submission={submission}
          label={t('meterReview.submit')}
          onPress={submitForm}
        />
      }
    >
      <PreviousReading meter={meter} />
      <ReadingField form={form} name="readingValue" label={t('readings:value')} />
      <MeterPhotoField form={form} name="attachments" />
      <TextField form={form} name="body" label={t('meterReview.note')} multiline />
    </Screen>
  );
}
