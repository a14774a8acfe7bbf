import { MAX_SLOT_CAPACITY } from '@city-gas/rules/centres';
import { visitSlots } from '@city-gas/rules/visits';
import { Stack } from '@mui/material';
import { maxValue, minValue, NumberInput, required } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

/** Edits `capacity.am` and `capacity.pm` of the enclosing form. */
export function CapacityInputs() {
  const t = useMessages(messages);
  return (
    <Stack direction="row" sx={{ gap: 2 }}>
      {visitSlots.map((slot) => (
        <NumberInput
          key={slot}
          source={`capacity.${slot}`}
          label={t.slotCapacity[slot]}
          validate={[required(), minValue(0), maxValue(MAX_SLOT_CAPACITY)]}
        />
      ))}
    </Stack>
  );
}
