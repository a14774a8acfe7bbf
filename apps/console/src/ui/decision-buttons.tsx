import type { RequestOf } from '@city-gas/contract/types';
import type { Transitions } from '@city-gas/rules/state-machine';
import { Button, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { WriteKey } from '../api/client.ts';
import { useApiMutation } from '../api/hooks.ts';
import { FormDialogButton } from './form-dialog.tsx';

interface Decision {
  label: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Asks first. The values of `inputs` are added to the request's body. */
  dialog?: { title: string; description?: string; inputs?: ReactNode; defaultValues?: FieldValues };
}

interface DecisionTarget<State extends string> {
  /** Takes `params.id`, and a body with `state` and `version`. */
  endpoint: Extract<WriteKey, `PATCH /office/${string}`>;
  item: { id: string; state: State; version: number };
}

function DecisionButton({
  endpoint,
  item,
  state,
  decision,
}: DecisionTarget<string> & { state: string; decision: Decision }) {
  const { label, successMessage, isDestructive, dialog } = decision;
  const mutation = useApiMutation(endpoint, { successMessage });
  const buildRequest = (values: FieldValues) =>
    ({ params: { id: item.id }, body: { ...values, state } }) as RequestOf<typeof endpoint>;

  if (!dialog) {
    return (
      <Button
        variant="outlined"
        size="small"
        color={isDestructive ? 'error' : 'primary'}
        loading={mutation.isPending}
        onClick={() => mutation.mutate(buildRequest({ version: item.version }))}
      >
        {label}
      </Button>
    );
  }
  return (
    <FormDialogButton
      endpoint={endpoint}
      label={label}
      title={dialog.title}
      description={dialog.description}
      defaultValues={{ ...dialog.defaultValues, version: item.version }}
      buildRequest={buildRequest}
      submitLabel={label}
      successMessage={successMessage}
      isDestructive={isDestructive}
    >
      {dialog.inputs}
    </FormDialogButton>
  );
}

interface DecisionButtonsProps<State extends string> extends DecisionTarget<NoInfer<State>> {
  transitions: Transitions<State>;
  /** By the state that each decision leads to. */
  decisions: Partial<Record<NoInfer<State>, Decision>>;
}

/** One button for each of `decisions` that `transitions` allows from the item's state. */
export function DecisionButtons<State extends string>({
  transitions,
  decisions,
  ...target
}: DecisionButtonsProps<State>) {
  return (
    <ButtonRow>
      {transitions[target.item.state].map((state) => {
        const decision = decisions[state];
        return (
          decision && <DecisionButton key={state} {...target} state={state} decision={decision} />
        );
      })}
    </ButtonRow>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Stack
      direction="row"
      sx={{
        display: 'inline-flex',
        flexWrap: { xs: 'wrap', lg: 'nowrap' },
        justifyContent: 'flex-end',
        gap: 1,
      }}
    >
      {children}
    </Stack>
  );
}
