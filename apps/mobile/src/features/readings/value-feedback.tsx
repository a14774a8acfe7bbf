import {
  checkReadingValue,
  getUsageM3,
  parseReading,
  type ReadingBaseline,
} from '@city-gas/rules/readings-value';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

interface ValueFeedbackProps {
  input: string;
  baseline: ReadingBaseline;
  /** Whether the field already shows the refusal, which leaves only the remedy to show here. */
  hasFieldError: boolean;
  onCorrect: (value: string) => void;
  onRequestReview?: () => void;
  renderUsage: (usageM3: number) => ReactNode;
}

/** Shows, while a reading is typed, either its usage or what looks wrong with it and the remedy. */
export function ValueFeedback({
  input,
  baseline,
  hasFieldError,
  onCorrect,
  onRequestReview,
  renderUsage,
}: ValueFeedbackProps) {
  const { t } = useTranslation('readings');
  const parsed = parseReading(input);
  if (!parsed.ok) return null;

  const verdict = checkReadingValue(parsed.value, baseline, false);
  if (verdict.ok || verdict.reason === 'readingUnusual') {
    const usageM3 = getUsageM3(parsed.value, baseline.previousValue);
    return usageM3 === null ? null : renderUsage(usageM3);
  }
  // Every reading is below the previous one until its last digit has been typed.
  const isIncomplete = !hasFieldError && input.length < String(baseline.previousValue ?? 0).length;
  if (isIncomplete || verdict.reason === 'readingTooHigh') return null;

  const suggested = verdict.values?.suggested;
  const remedy = suggested ? (
    <Button
      variant="secondary"
      label={t('form.useSuggested', { suggested })}
      onPress={() => onCorrect(String(suggested))}
    />
  ) : (
    onRequestReview && (
      <Button variant="secondary" label={t('form.showsLess')} onPress={onRequestReview} />
    )
  );
  if (hasFieldError) return remedy;
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      message={describeRefusal(verdict.reason, verdict.values)}
    >
      {remedy}
    </Banner>
  );
}
