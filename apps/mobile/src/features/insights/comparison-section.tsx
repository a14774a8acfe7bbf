import type { Comparison } from '@city-gas/contract/features/insights';
import { formatUsage } from '@city-gas/rules/format';
import type { BillFigures, DifferenceCause } from '@city-gas/rules/insights-comparison';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout';
import { DetailRow, List } from '../../ui/rows';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { AmountRow, TotalRow } from './amount-rows';

function getDirection(differenceKrw: number) {
  if (differenceKrw === 0) return 'same';
  return differenceKrw > 0 ? 'higher' : 'lower';
}

/** Describes how each cause changed, such as `30 days → 31 days`. */
function useCauseDetails({ earlier, current }: Comparison): Record<DifferenceCause, string> {
  const { t } = useTranslation('insights');
  const format = useFormat();

  function describeChange(
    getValue: (bill: BillFigures) => number | null,
    formatValue: (value: number) => string,
  ) {
    const [earlierText, currentText] = [getValue(earlier), getValue(current)].map((value) =>
      value === null ? '–' : formatValue(value),
    );
    return earlierText === currentText
      ? t('comparison.unchanged', { current: currentText })
      : t('comparison.change', { earlier: earlierText, current: currentText });
  }

  const priceChange = describeChange(
    (bill) => bill.priceKrwPerM3,
    (price) => format.won(Math.round(price)),
  );
  return {
    days: describeChange(
      (bill) => bill.dayCount,
      (count) => t('dayCount', { count }),
    ),
    dailyUse: describeChange(
      (bill) => bill.dayCount && bill.usageM3 / bill.dayCount,
      (usageM3) => formatUsage(Number(usageM3.toFixed(2))),
    ),
    usage: describeChange((bill) => bill.usageM3, formatUsage),
    price: t('comparison.pricePerM3', { change: priceChange }),
    other: t('comparison.otherItems'),
  };
}

function DifferenceParts({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const details = useCauseDetails(comparison);
  const formatSignedWon = (amountKrw: number) => (amountKrw > 0 ? '+' : '') + format.won(amountKrw);

  if (comparison.parts.length === 0) {
    return (
      <>
        <DetailRow label={t('comparison.causes.usage')} value={details.usage} />
        {comparison.differenceKrw !== 0 && <Text color="textMuted">{t('comparison.noParts')}</Text>}
      </>
    );
  }
  return (
    <View>
      <List>
        {comparison.parts.map(({ cause, amountKrw }) => (
          <AmountRow
            key={cause}
            label={t(`comparison.causes.${cause}`)}
            amount={formatSignedWon(amountKrw)}
            detail={details[cause]}
          />
        ))}
      </List>
      <TotalRow label={t('comparison.total')} amount={formatSignedWon(comparison.differenceKrw)} />
    </View>
  );
}

export function ComparisonSection({ comparisons }: { comparisons: Comparison[] }) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const [chosenBasis, setChosenBasis] = useState<Comparison['basis']>();
  const comparison = comparisons.find(({ basis }) => basis === chosenBasis) ?? comparisons[0];
  if (!comparison) return null;

  const { differenceKrw, mainCause } = comparison;
  const direction = getDirection(differenceKrw);
  return (
    <Section title={t(`comparison.titles.${direction}`)}>
      {comparisons.length > 1 && (
        <Tabs
          label={t('comparison.basisLabel')}
          tabs={comparisons.map(({ basis }) => ({
            value: basis,
            label: t(`comparison.tabs.${basis}`),
          }))}
          value={comparison.basis}
          onChange={setChosenBasis}
        />
      )}
      <View accessible aria-live="polite">
        <Text isBold>
          {t(`comparison.difference.${direction}`, {
            period: format.period(comparison.earlierPeriod),
            amount: format.won(Math.abs(differenceKrw)),
          })}
        </Text>
        {mainCause && direction !== 'same' && (
          <Text>{t(`comparison.reasons.${direction}.${mainCause}`)}</Text>
        )}
      </View>
      <DifferenceParts comparison={comparison} />
      {comparison.hasEstimatedReading && (
        <Text variant="caption" color="textMuted">
          {t('comparison.estimated')}
        </Text>
      )}
    </Section>
  );
}
