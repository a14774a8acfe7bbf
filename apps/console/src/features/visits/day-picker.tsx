import type { CalendarDate } from '@city-gas/rules/calendar';
import { type Region, regions } from '@city-gas/rules/regions';
import { MenuItem, Stack, TextField } from '@mui/material';
import { useState } from 'react';
import { useStore } from 'react-admin';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

/** Holds the dispatcher's centre, which is remembered, and a date that starts as the server's today. */
export function useDaySelection() {
  const [region, setRegion] = useStore<Region>('visits.region', 'gwangju');
  const [chosenDate, setDate] = useState<CalendarDate>();
  const daysQuery = useApiQuery('GET /office/centres/:region/days', {
    params: { region },
    query: { from: chosenDate || undefined },
  });
  const date = chosenDate ?? daysQuery.data?.items[0]?.date ?? '';
  return { region, setRegion, date, setDate, daysQuery };
}

interface DayPickerProps {
  selection: ReturnType<typeof useDaySelection>;
  dateLabel: string;
}

export function DayPicker({ selection, dateLabel }: DayPickerProps) {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Stack direction="row" sx={{ gap: 2, maxWidth: 420, displayPrint: 'none' }}>
      <TextField
        select
        label={t.area}
        value={selection.region}
        onChange={(event) => selection.setRegion(event.target.value as Region)}
      >
        {regions.map((region) => (
          <MenuItem key={region} value={region}>
            {format.region(region)}
          </MenuItem>
        ))}
      </TextField>
      <TextField
        type="date"
        label={dateLabel}
        value={selection.date}
        onChange={(event) => selection.setDate(event.target.value)}
        slotProps={{ inputLabel: { shrink: true } }}
      />
    </Stack>
  );
}
