import type { CollectionDay } from '@city-gas/contract/features/overview';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { Box, Stack, Tooltip, Typography } from '@mui/material';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { useColors } from '../../ui/colors.ts';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

const PLOT_HEIGHT = 200;

/** From the bottom of a bar to its top. */
export const sources = ['autoDebitKrw', 'bankCounterKrw', 'appKrw'] as const;
const colorOfSource = {
  autoDebitKrw: 'text',
  bankCounterKrw: 'outline',
  appKrw: 'accent',
} as const;

export function getReceivedKrw(day: CollectionDay): number {
  return sources.reduce((total, source) => total + day[source], 0);
}

/** Rounds the largest day up to one significant digit. */
function getAxisMaximum(days: CollectionDay[]): number {
  const largestKrw = Math.max(1, ...days.map(getReceivedKrw));
  const magnitude = 10 ** Math.floor(Math.log10(largestKrw));
  return Math.ceil(largestKrw / magnitude) * magnitude;
}

function DayBar({
  day,
  axisMaximum,
  isToday,
}: {
  day: CollectionDay;
  axisMaximum: number;
  isToday: boolean;
}) {
  const t = useMessages(messages);
  const format = useFormat();
  const colors = useColors();
  const amounts = (
    <Typography component="div" variant="body2">
      <b>{format.dateWithWeekday(day.date)}</b>
      {sources.toReversed().map((source) => (
        <div key={source}>
          {t.sources[source]} {format.won(day[source])}
        </div>
      ))}
    </Typography>
  );
  return (
    <Tooltip title={amounts} placement="right" disableInteractive>
      <Box
        sx={{ position: 'relative', flex: 1, minWidth: 0, '&:hover': { bgcolor: 'action.hover' } }}
      >
        <Stack direction="column-reverse" sx={{ height: PLOT_HEIGHT, mx: '18%' }}>
          {sources.map((source) => (
            <div
              key={source}
              style={{
                height: `${(day[source] / axisMaximum) * 100}%`,
                background: colors[colorOfSource[source]],
              }}
            />
          ))}
        </Stack>
        <Typography
          variant="caption"
          noWrap
          sx={{
            display: 'block',
            mt: 0.5,
            textAlign: 'center',
            color: isToday ? colors.text : colors.textMuted,
            fontWeight: isToday ? 700 : 400,
          }}
        >
          {Number(day.date.slice(-2))}
        </Typography>
      </Box>
    </Tooltip>
  );
}

/** Hidden from screen readers, which get the table of the same amounts. */
export function CollectionsChart({ days, today }: { days: CollectionDay[]; today: CalendarDate }) {
  const t = useMessages(messages);
  const colors = useColors();
  const axisFormat = new Intl.NumberFormat(useLanguage(), { notation: 'compact' });
  const axisMaximum = getAxisMaximum(days);
  return (
    <div aria-hidden>
      <Stack direction="row" sx={{ justifyContent: 'flex-end', gap: 2, my: 1.5 }}>
        {sources.map((source) => (
          <Typography
            key={source}
            variant="caption"
            sx={{
              pl: 0.75,
              lineHeight: 1,
              borderLeft: `13px solid ${colors[colorOfSource[source]]}`,
            }}
          >
            {t.sources[source]}
          </Typography>
        ))}
      </Stack>
      <Stack direction="row" sx={{ position: 'relative', pl: 6 }}>
        {[0, 0.5, 1].map((fraction) => (
          <Typography
            key={fraction}
            variant="caption"
            color="textSecondary"
            sx={{
              position: 'absolute',
              insetInline: 0,
              top: PLOT_HEIGHT * (1 - fraction),
              translate: '0 -100%',
              borderBottom: 1,
              borderColor: 'divider',
            }}
          >
            {axisFormat.format(axisMaximum * fraction)}
          </Typography>
        ))}
        {days.map((day) => (
          <DayBar key={day.date} day={day} axisMaximum={axisMaximum} isToday={day.date === today} />
        ))}
      </Stack>
    </div>
  );
}
