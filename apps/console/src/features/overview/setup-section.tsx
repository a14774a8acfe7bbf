import type { SetupStep } from '@city-gas/contract/features/overview';
import type { SetupStepKind } from '@city-gas/rules/overview';
import { Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { SecondaryText } from '../../ui/fields.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Section } from '../../ui/page.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { setupMessages } from './setup-messages.ts';

const pathOfStep: Record<SetupStepKind, string> = {
  onCall: '/on-call',
  centres: '/centres',
  contracts: '/imports?kind=contracts',
  bills: '/imports?kind=bills',
  tariffs: '/tariffs',
  terms: '/terms',
};

/** Lists what a new database still needs. Renders nothing once every step is done. */
export function SetupSection({ steps }: { steps: SetupStep[] }) {
  const t = useMessages(setupMessages);
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  const columns: Column<SetupStep>[] = [
    {
      label: t.state,
      render: ({ isDone }) =>
        isDone ? (
          <StateBadge tone="success" label={t.done} />
        ) : (
          <StateBadge tone="warning" label={t.needed} />
        ),
    },
    {
      label: t.step,
      render: ({ kind }) => (
        <>
          <strong>{t.steps[kind].name}</strong>
          <SecondaryText>{t.steps[kind].reason}</SecondaryText>
        </>
      ),
    },
    {
      label: t.action,
      align: 'right',
      render: ({ kind, isDone }) =>
        isDone ? null : (
          <Button
            component={Link}
            to={pathOfStep[kind]}
            size="small"
            variant={kind === nextStep.kind ? 'contained' : 'outlined'}
          >
            {t.steps[kind].action}
          </Button>
        ),
    },
  ];
  return (
    <Section title={t.title} description={t.progress(doneCount, steps.length)}>
      <ItemTable items={steps} columns={columns} getKey={(step) => step.kind} />
    </Section>
  );
}
