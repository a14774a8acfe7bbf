import type { MeterStatus } from '@city-gas/contract/features/readings';
import { formatUsage } from '@city-gas/rules/format';
import { isNewPhotoRequired } from '@city-gas/rules/readings';
import {
  checkReadingInput,
  checkReadingValue,
  getUsageM3,
  parseReading,
} from '@city-gas/rules/readings-value';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { createRuleSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { askConfirmation } from '../../ui/confirmation';
import {
  getFileIds,
  optionalUploadsSchema,
  requiredPhotoSchema,
  type Upload,
} from '../files/uploads';
import { cacheReading } from './queries';

export interface ReadingValues {
  value: string;
  photos: Upload[];
}

export function useReadingForm(customerNo: string, meter: MeterStatus, onSent: () => void) {
  const { t } = useTranslation('readings');
  const baseline = {
    previousValue: meter.previous?.value ?? null,
    usualUsageM3: meter.usualUsageM3,
  };
  const needsPhoto = isNewPhotoRequired(meter.reading?.state ?? null);

  const form = useAppForm<ReadingValues>({
    defaultValues: { value: needsPhoto ? '' : String(meter.reading?.value), photos: [] },
    schemas: {
      value: createRuleSchema((input: string) => checkReadingInput(input, baseline)),
      photos: needsPhoto ? requiredPhotoSchema : optionalUploadsSchema,
    },
  });
  const submission = useSubmit('POST /customers/:no/readings', {
    form,
    onSuccess(reading) {
      cacheReading(reading);
      onSent();
    },
  });

  function confirmUsage(value: number): Promise<boolean> {
    const usage = formatUsage(getUsageM3(value, baseline.previousValue) ?? 0);
    return askConfirmation({
      title: t('unusual.title', { usage }),
      message: t('unusual.message'),
      confirmLabel: t('unusual.confirm'),
      cancelLabel: t('unusual.cancel'),
    });
  }

  const submitForm = form.handleSubmit(async (values) => {
    const parsed = parseReading(values.value);
    if (!parsed.ok) return;
    const isUnusual = !checkReadingValue(parsed.value, baseline, false).ok;
    if (isUnusual && !(await confirmUsage(parsed.value))) return;
    const [photoId] = getFileIds(values.photos);
    submission.submit({
      params: { no: customerNo },
      body: { value: parsed.value, photoId, isUsageConfirmed: isUnusual },
    });
  });

  return { form, baseline, needsPhoto, submission, submitForm };
}
