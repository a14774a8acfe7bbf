import type { OfficeReading } from '@city-gas/contract/features/readings';
import type { ResponseOf } from '@city-gas/contract/types';
import { readingRejectionReasons } from '@city-gas/rules/readings';
import { Button } from '@mui/material';
import { RadioButtonGroupInput, useNotify } from 'react-admin';
import { useApiMutation } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { messages } from './messages.ts';

export function BulkDecision({ readings }: { readings: OfficeReading[] }) {
  const t = useMessages(messages);
  const notify = useNotify();
  const items = readings.map(({ id, version }) => ({ id, version }));

  function reportResult(result: ResponseOf<'PATCH /office/readings'>) {
    const decided = t.bulkDecided(result.items.length);
    const skippedCount = result.skippedIds.length;
    if (skippedCount === 0) notify(decided, { type: 'success' });
    else
      notify(`${decided} ${t.bulkSkipped(skippedCount)}`, {
        type: 'warning',
        autoHideDuration: null,
      });
  }
  const mutation = useApiMutation('PATCH /office/readings', { onSuccess: reportResult });

  return (
    <ButtonRow>
      <Button
        variant="outlined"
        size="small"
        loading={mutation.isPending}
        onClick={() => mutation.mutate({ body: { state: 'accepted', items } })}
      >
        {t.acceptSelected(items.length)}
      </Button>
      <FormDialogButton
        endpoint="PATCH /office/readings"
        label={t.rejectSelected(items.length)}
        title={t.rejectSelected(items.length)}
        submitLabel={t.rejectSelected(items.length)}
        defaultValues={{ rejectionReason: readingRejectionReasons[0] }}
        buildRequest={(values) => ({ body: { ...values, state: 'rejected' as const, items } })}
        onSuccess={reportResult}
        isDestructive
      >
        <RadioButtonGroupInput
          source="rejectionReason"
          label={t.rejectionReason}
          row={false}
          choices={readingRejectionReasons.map((id) => ({ id, name: t.reasons[id] }))}
        />
      </FormDialogButton>
    </ButtonRow>
  );
}
