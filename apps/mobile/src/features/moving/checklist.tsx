import type { Move } from '@city-gas/contract/features/moving';
import type { MoveStep, MoveStepStatus } from '@city-gas/rules/moving';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { selectCustomerNo } from '../../session';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DigitWheels } from '../../ui/digit-wheels';
import { Column, layout, Section } from '../../ui/layout';
import { List } from '../../ui/rows';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { Tone } from '../../ui/tones';
import { VisitRow } from '../visits/visit-summary';

const statusTones: Record<MoveStepStatus, Tone> = {
  waiting: 'neutral',
  actionNeeded: 'warning',
  done: 'success',
};
const actionPaths = { finalBill: '/pay', autoDebit: '/auto-debit', newNumber: '/links' };

function StepDetails({ move, step: { kind, status } }: { move: Move; step: MoveStep }) {
  const { t } = useTranslation('moving');
  const format = useFormat();
  if (kind === 'finalReading') {
    const reading = move.moveOut.handoverReading;
    return (
      <>
        <Text variant="caption" color="textMuted">
          {t(reading === null ? 'finalReading.waiting' : 'finalReading.done')}
        </Text>
        {reading !== null && <DigitWheels value={reading} />}
      </>
    );
  }

  const values = { amount: format.won(move.owedKrw), customerNo: move.moveIn?.customerNo ?? '' };
  const openAction = () => {
    selectCustomerNo(move.customerNo);
    router.push(actionPaths[kind]);
  };
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t(`${kind}.${status}`, values)}
      </Text>
      {status === 'actionNeeded' && (
        <Button
          variant={kind === 'finalBill' ? 'primary' : 'secondary'}
          label={t(`${kind}.action`)}
          onPress={openAction}
        />
      )}
    </>
  );
}

export function Checklist({ move }: { move: Move }) {
  const { t } = useTranslation('moving');
  const done = move.steps.filter((step) => step.status === 'done').length;
  return (
    <>
      <List>
        <VisitRow visit={move.moveOut} />
        {move.moveIn && <VisitRow visit={move.moveIn} />}
      </List>
      <Section title={t('progress', { done, total: move.steps.length })}>
        <List>
          {move.steps.map((step) => (
            <Column key={step.kind} gap="small" style={{ paddingVertical: spacing.medium }}>
              <View accessible style={layout.spread}>
                <Text isBold>{t(`${step.kind}.title`)}</Text>
                <Badge tone={statusTones[step.status]} label={t(`statuses.${step.status}`)} />
              </View>
              <StepDetails move={move} step={step} />
            </Column>
          ))}
        </List>
      </Section>
    </>
  );
}
