import type { OfficeReading } from '@city-gas/contract/features/readings';
import { isReadingUndecided } from '@city-gas/rules/readings';
import { Box, Checkbox, FormControlLabel, Stack } from '@mui/material';
import { useState } from 'react';
import { useMessages } from '../../i18n/messages.ts';
import { BulkDecision } from './bulk-decision.tsx';
import { messages } from './messages.ts';
import { ReadingPanel } from './reading-panel.tsx';
import { ReadingTable } from './reading-table.tsx';
import { useShortcuts } from './use-shortcuts.ts';

// The version is included so that a reading which the customer corrects drops out of the selection.
const getSelectionKey = (reading: OfficeReading) => `${reading.id}:${reading.version}`;

export function ReadingQueue({ readings }: { readings: OfficeReading[] }) {
  const t = useMessages(messages);
  // An index rather than an ID, so that the next reading opens when a decided one leaves the list.
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const activeIndex = Math.min(requestedIndex, readings.length - 1);
  const active = readings[activeIndex];
  const undecided = readings.filter((reading) => isReadingUndecided(reading.state));
  const selected = undecided.filter((reading) => selectedKeys.includes(getSelectionKey(reading)));

  function toggleSelection(reading: OfficeReading) {
    const key = getSelectionKey(reading);
    setSelectedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  useShortcuts({
    KeyJ: () => setRequestedIndex(Math.min(activeIndex + 1, readings.length - 1)),
    KeyK: () => setRequestedIndex(Math.max(activeIndex - 1, 0)),
    KeyX: () => active && toggleSelection(active),
  });

  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { md: '4fr 3fr', lg: '1fr 1fr' },
        gap: 3,
        alignItems: 'start',
      }}
    >
      <Box sx={{ minWidth: 0 }}>
        {undecided.length > 0 && (
          <Stack
            direction="row"
            sx={{ alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap' }}
          >
            <FormControlLabel
              label={t.selectAll}
              control={<Checkbox />}
              checked={selected.length === undecided.length}
              onChange={(_, isChecked) =>
                setSelectedKeys(isChecked ? undecided.map(getSelectionKey) : [])
              }
              sx={{ ml: 0.5 }}
            />
            {selected.length > 0 && <BulkDecision readings={selected} />}
          </Stack>
        )}
        <ReadingTable
          readings={readings}
          activeIndex={activeIndex}
          selected={selected}
          onActivate={setRequestedIndex}
          onToggle={toggleSelection}
        />
      </Box>
      {active && <ReadingPanel reading={active} />}
    </Box>
  );
}
