import { formatUsage } from '@city-gas/rules/format';
import type { BillExplanation } from '@city-gas/rules/insights-explanation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Panel, Section } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChargesStep, EnergyStep, MeterStep } from './explanation-steps';

interface Step {
  title: string;
  content: ReactNode;
}

/** Returns only the steps that the bill has data for. */
function useSteps(bill: BillExplanation): Step[] {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const steps: Step[] = [];
  if (bill.usagePeriod || bill.currentReading !== null) {
    const title = t('meter.title', { usage: formatUsage(bill.usageM3) });
    steps.push({ title, content: <MeterStep bill={bill} /> });
  }
  if (bill.energyMj !== null) {
    steps.push({ title: t('energy.title'), content: <EnergyStep bill={bill} /> });
  }
  if (bill.lines.length > 0) {
    const title = t('charges.title', { amount: format.won(bill.amountKrw) });
    steps.push({ title, content: <ChargesStep bill={bill} /> });
  }
  return steps;
}

export function ExplanationSection({ bill }: { bill: BillExplanation }) {
  const { t } = useTranslation('insights');
  const steps = useSteps(bill);
  const noLinesNote = <Text color="textMuted">{t('explanation.noLines')}</Text>;
  if (steps.length === 0) return noLinesNote;
  return (
    <Section title={t('explanation.title')}>
      {steps.map(({ title, content }, index) => (
        <Panel key={title}>
          <View accessible>
            {steps.length > 1 && (
              <Text variant="caption" color="textMuted">
                {t('explanation.step', { position: index + 1 })}
              </Text>
            )}
            <Text variant="heading">{title}</Text>
          </View>
          {content}
        </Panel>
      ))}
      {bill.lines.length === 0 && noLinesNote}
    </Section>
  );
}
