import type { OfficeReading, ReadingDecision } from '@city-gas/contract/features/readings';
import { readingRejectionReasons } from '@city-gas/rules/readings';
import { Button, Stack } from '@mui/material';
import { useListContext, useNotify } from 'react-admin';
import { useApiMutation } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';
import { useShortcuts } from './use-shortcuts.ts';

export function SingleDecision({ reading }: { reading: OfficeReading }) {
  const t = useMessages(messages);
  const notify = useNotify();
  const { isFetching } = useListContext();
  const mutation = useApiMutation('PATCH /office/readings/:id', {
    onSuccess: ({ customerNo, state }) =>
      notify(t.decided(customerNo, t.states[state]), { type: 'success' }),
  });

  function sendDecision(decision: ReadingDecision) {
    // Until the list has been refetched, it still shows the reading that was just decided.
    if (mutation.isPending || isFetching) return;
    mutation.mutate({
      params: { id: reading.id },
      body: { ...decision, version: reading.version },
    });
  }

  const acceptReading = () => sendDecision({ state: 'accepted' });
  const rejections = readingRejectionReasons.map((rejectionReason, index) => ({
    keyCode: `Digit${index + 1}`,
    label: t.reject(t.reasons[rejectionReason], index + 1),
    rejectReading: () => sendDecision({ state: 'rejected', rejectionReason }),
  }));
  useShortcuts({
    KeyA: acceptReading,
    ...Object.fromEntries(rejections.map(({ keyCode, rejectReading }) => [keyCode, rejectReading])),
  });

  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
      <Button variant="contained" fullWidth loading={mutation.isPending} onClick={acceptReading}>
        {t.accept}
      </Button>
      {rejections.map(({ label, rejectReading }) => (
        <Button
          key={label}
          variant="outlined"
          size="small"
          color="error"
          onClick={rejectReading}
          sx={{ flexGrow: 1 }}
        >
          {label}
        </Button>
      ))}
    </Stack>
  );
}
