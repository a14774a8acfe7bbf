import type { EstimateFacts } from '@city-gas/contract/features/insights';
import { formatUsage } from '@city-gas/rules/format';
import {
  estimateAmountKrw,
  forecastUsage,
  getPeriodSinceReading,
} from '@city-gas/rules/insights-estimate';
import { countDays } from '@city-gas/rules/tariffs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AmountRow } from './amount-rows';
import { EstimateNote } from './estimated-amount';

interface ForecastResultProps {
  usageM3: number;
  facts: EstimateFacts;
  meter: NonNullable<EstimateFacts['meter']>;
}

export function ForecastResult({
  usageM3,
  facts: { today, pricing },
  meter: { previous, billingPeriod },
}: ForecastResultProps) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const measuredPeriod = getPeriodSinceReading(previous.readOn, today);
  const forecast = forecastUsage(usageM3, measuredPeriod, billingPeriod);
  const soFarKrw = estimateAmountKrw(usageM3, measuredPeriod, pricing);
  const forecastKrw = estimateAmountKrw(forecast.usageM3, billingPeriod, pricing);
  const soFarDetail = t('forecast.soFarDetail', {
    usage: formatUsage(usageM3),
    days: t('dayCount', { count: countDays(measuredPeriod) }),
  });
  const forecastDetail = t('forecast.monthDetail', {
    usage: formatUsage(forecast.usageM3),
    date: format.date(billingPeriod.endsOn),
  });
  const reliabilityNote = !forecast.isReliable && <Text>{t('forecast.unreliable')}</Text>;

  if (soFarKrw === null || forecastKrw === null) {
    return (
      <Panel aria-live="polite">
        <Text isBold>{soFarDetail}</Text>
        <Text isBold>{forecastDetail}</Text>
        {reliabilityNote}
        <Text color="textMuted">{t('forecast.noTariff')}</Text>
      </Panel>
    );
  }
  return (
    <Column gap="small" aria-live="polite">
      <AmountRow label={t('forecast.soFar')} amount={format.won(soFarKrw)} detail={soFarDetail} />
      <Panel>
        <View accessible>
          <Text color="textMuted">{t('forecast.month')}</Text>
          <Text variant="amount">{t('forecast.about', { amount: format.won(forecastKrw) })}</Text>
          <Text variant="caption" color="textMuted">
            {forecastDetail}
          </Text>
        </View>
        {reliabilityNote}
      </Panel>
      <EstimateNote previous={previous} />
    </Column>
  );
}
