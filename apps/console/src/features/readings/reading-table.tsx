import type { OfficeReading } from '@city-gas/contract/features/readings';
import { formatUsage } from '@city-gas/rules/format';
import { isReadingUndecided } from '@city-gas/rules/readings';
import { Checkbox, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { useMessages } from '../../i18n/messages.ts';
import { SecondaryText } from '../../ui/fields.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { messages } from './messages.ts';

interface ReadingTableProps {
  readings: OfficeReading[];
  activeIndex: number;
  selected: OfficeReading[];
  onActivate: (index: number) => void;
  onToggle: (reading: OfficeReading) => void;
}

function revealRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

export function ReadingTable({
  readings,
  activeIndex,
  selected,
  onActivate,
  onToggle,
}: ReadingTableProps) {
  const t = useMessages(messages);
  return (
    <Table>
      <TableHead>
        <TableRow>
          <TableCell>{t.selection}</TableCell>
          <TableCell>{t.customerNo}</TableCell>
          <TableCell align="right">{t.value}</TableCell>
          <TableCell align="right">{t.usage}</TableCell>
          <TableCell>{t.state}</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {readings.map((reading, index) => (
          <TableRow
            key={reading.id}
            ref={index === activeIndex ? revealRow : undefined}
            hover
            selected={index === activeIndex}
            aria-current={index === activeIndex}
            onClick={() => onActivate(index)}
            sx={{ cursor: 'pointer', scrollMargin: 80 }}
          >
            <TableCell padding="checkbox">
              <Checkbox
                checked={selected.includes(reading)}
                disabled={!isReadingUndecided(reading.state)}
                onChange={() => onToggle(reading)}
                slotProps={{ input: { 'aria-label': t.select(reading.customerNo) } }}
              />
            </TableCell>
            <TableCell>
              {reading.customerNo}
              <SecondaryText>{reading.payerName}</SecondaryText>
            </TableCell>
            <TableCell align="right">{reading.value}</TableCell>
            <TableCell align="right">
              <div>{reading.usageM3 === null ? '–' : formatUsage(reading.usageM3)}</div>
              {reading.isUnusual && <StateBadge tone="danger" label={t.unusual} />}
            </TableCell>
            <TableCell>
              <RecordState state={reading.state} label={t.states[reading.state]} />
              {reading.rejectionReason && (
                <SecondaryText>{t.reasons[reading.rejectionReason]}</SecondaryText>
              )}
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
