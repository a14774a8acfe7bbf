import type { MeterStatus } from '@city-gas/contract/features/readings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { DigitWheels } from '../../ui/digit-wheels';
import { Column, layout } from '../../ui/layout';
import { Text } from '../../ui/text';

export function PreviousReading({
  meter: { previous, meterNo },
}: {
  meter: Pick<MeterStatus, 'previous' | 'meterNo'>;
}) {
  const { t } = useTranslation('readings');
  const format = useFormat();
  if (!previous) return null;
  const source = t(`sources.${previous.source}`, { date: format.date(previous.readOn) });
  return (
    <Column accessible gap="tiny">
      <View style={layout.spread}>
        <Text isBold>{t('previous')}</Text>
        <DigitWheels value={previous.value} />
      </View>
      <Text variant="caption" color="textMuted">
        {meterNo ? `${source} · ${t('meterNo', { meterNo })}` : source}
      </Text>
    </Column>
  );
}
