import type { EstimateFacts } from '@city-gas/contract/features/insights';
import { estimateAmountKrw, getPeriodSinceReading } from '@city-gas/rules/insights-estimate';
import type { PreviousReading } from '@city-gas/rules/readings-previous';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { DetailRow } from '../../ui/rows';
import { Text } from '../../ui/text';

export function EstimateNote({ previous }: { previous: PreviousReading }) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const sentences: string[] = [t('estimate.note')];
  if (previous.source === 'meterStart') {
    sentences.push(t('estimate.sinceMeterStart', { date: format.date(previous.readOn) }));
  }
  return (
    <Text variant="caption" color="textMuted">
      {sentences.join(' ')}
    </Text>
  );
}

interface EstimatedAmountProps {
  usageM3: number;
  previous: PreviousReading;
  facts: EstimateFacts;
}

/** Renders nothing if no tariff covers the days since `previous`. */
export function EstimatedAmount({ usageM3, previous, facts }: EstimatedAmountProps) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const usagePeriod = getPeriodSinceReading(previous.readOn, facts.today);
  const amountKrw = estimateAmountKrw(usageM3, usagePeriod, facts.pricing);
  if (amountKrw === null) return null;
  return (
    <>
      <DetailRow label={t('estimate.amount')} value={format.won(amountKrw)} />
      <EstimateNote previous={previous} />
    </>
  );
}
