import type { RateLine } from '@city-gas/rules/bill-arithmetic';
import { formatUsage } from '@city-gas/rules/format';
import {
  billLineNames,
  formatEnergy,
  formatRateLine,
  formatSegment,
  hasTariffChange,
} from '@city-gas/rules/insights';
import { type BillExplanation, listItemizedLines } from '@city-gas/rules/insights-explanation';
import { countDays } from '@city-gas/rules/tariffs';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { DigitWheels } from '../../ui/digit-wheels';
import { DetailRow, List } from '../../ui/rows';
import { Text } from '../../ui/text';
import { AmountRow, TotalRow } from './amount-rows';

interface StepProps {
  bill: BillExplanation;
}

export function MeterStep({ bill }: StepProps) {
  const { t } = useTranslation(['insights', 'readings']);
  const format = useFormat();
  const { usagePeriod, previousReading, currentReading, readingMethod, meterNo } = bill;
  const hasBothReadings = previousReading !== null && currentReading !== null;
  const sourceNotes = [
    readingMethod && t(`meter.methods.${readingMethod}`),
    meterNo && t('readings:meterNo', { meterNo }),
  ].filter(Boolean);
  return (
    <>
      {readingMethod === 'estimated' && (
        <Badge tone="warning" icon={CircleAlert} label={t('estimated.badge')} />
      )}
      {usagePeriod && (
        <Text>
          {t('meter.period', {
            start: format.date(usagePeriod.startsOn),
            end: format.date(usagePeriod.endsOn),
            days: t('dayCount', { count: countDays(usagePeriod) }),
          })}
        </Text>
      )}
      {currentReading !== null && (
        <DetailRow label={t('meter.current')} value={<DigitWheels value={currentReading} />} />
      )}
      {previousReading !== null && (
        <DetailRow label={t('meter.previous')} value={<DigitWheels value={previousReading} />} />
      )}
      {bill.isUsageVerified && (
        <Text
          isBold
          align="right"
        >{`${currentReading} − ${previousReading} = ${formatUsage(bill.usageM3)}`}</Text>
      )}
      {hasBothReadings && !bill.isUsageVerified && <Text>{t('meter.mismatch')}</Text>}
      {sourceNotes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {sourceNotes.join('\n')}
        </Text>
      )}
    </>
  );
}

export function EnergyStep({
  bill: { segments, correctionFactor, heatValue, energyMj },
}: StepProps) {
  const { t } = useTranslation('insights');
  if (segments.length === 0) {
    return (
      <>
        <Text>{t('energy.reason')}</Text>
        {correctionFactor !== null && (
          <DetailRow label={t('energy.correctionFactor')} value={String(correctionFactor)} />
        )}
        {heatValue !== null && (
          <DetailRow label={t('energy.heatValue')} value={String(heatValue)} />
        )}
        {energyMj !== null && (
          <DetailRow label={t('energy.total')} value={formatEnergy(energyMj)} />
        )}
      </>
    );
  }
  return (
    <>
      <Text>{t('energy.reason')}</Text>
      <View accessible>
        <Text variant="caption" color="textMuted">
          {t('energy.formula')}
        </Text>
        {segments.map((segment, index) => (
          <Text
            key={index}
            isBold
          >{`${formatSegment(segment)} =\u00A0${formatEnergy(segment.energyMj)}`}</Text>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('energy.terms')}
      </Text>
    </>
  );
}

export function ChargesStep({ bill }: StepProps) {
  const { t } = useTranslation('insights');
  const language = useLanguage();
  const format = useFormat();
  const isShared = hasTariffChange(bill.rateLines);

  function describeRateLine(line: RateLine): string {
    const formula = formatRateLine(line, language);
    return isShared ? `${formula} (${t('dayCount', { count: countDays(line) })})` : formula;
  }

  return (
    <>
      {bill.rateLines.some((line) => line.kind === 'heating') && <Text>{t('charges.band')}</Text>}
      {isShared && <Text>{t('charges.tariffChange')}</Text>}
      <View>
        <List>
          {listItemizedLines(bill).map((line, index) => (
            <AmountRow
              key={index}
              label={billLineNames[line.kind][language]}
              amount={format.won(line.amountKrw)}
              detail={
                'rateKrwPerMj' in line ? describeRateLine(line) : t(`charges.hints.${line.kind}`)
              }
            />
          ))}
        </List>
        {bill.isTotalVerified && (
          <TotalRow label={t('charges.total')} amount={format.won(bill.amountKrw)} />
        )}
      </View>
      {!bill.isTotalVerified && <Text>{t('charges.mismatch')}</Text>}
    </>
  );
}
