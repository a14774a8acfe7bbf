import type { CollectionDay } from '@city-gas/contract/features/overview';
import { addMonths, type CalendarDate, getPeriod } from '@city-gas/rules/calendar';
import { Button, Typography } from '@mui/material';
import { useState } from 'react';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { DetailPanel, Section } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CollectionsChart, getReceivedKrw, sources } from './collections-chart.tsx';
import { messages } from './messages.ts';

const REFETCH_INTERVAL_MS = 60_000;

function MonthSummary({ days, today }: { days: CollectionDay[]; today: CalendarDate }) {
  const t = useMessages(messages);
  const format = useFormat();
  const activeDays = days.filter((day) => getReceivedKrw(day) > 0 || day.returnedKrw < 0);
  if (activeDays.length === 0) return <EmptyState text={t.noCollections} />;

  const measures: { label: string; getAmount: (day: CollectionDay) => number }[] = [
    { label: t.net, getAmount: (day) => getReceivedKrw(day) + day.returnedKrw },
    ...sources.map((source) => ({
      label: t.sources[source],
      getAmount: (day: CollectionDay) => day[source],
    })),
    { label: t.returned, getAmount: (day) => day.returnedKrw },
  ];
  const totals = measures.map(({ label, getAmount }) => ({
    label,
    value: format.won(days.reduce((total, day) => total + getAmount(day), 0)),
  }));
  const amountColumns = measures.map(({ label, getAmount }): Column<CollectionDay> => ({
    label,
    align: 'right',
    render: (day) => format.won(getAmount(day)),
  }));

  return (
    <>
      <DetailPanel details={totals} />
      <CollectionsChart days={days} today={today} />
      <details>
        <Typography component="summary" variant="body2" sx={{ cursor: 'pointer' }}>
          {t.showTable}
        </Typography>
        <ItemTable
          items={activeDays}
          getKey={(day) => day.date}
          columns={[
            { label: t.date, render: (day) => format.dateWithWeekday(day.date) },
            ...amountColumns,
          ]}
        />
      </details>
    </>
  );
}

export function CollectionsSection({ today }: { today: CalendarDate }) {
  const t = useMessages(messages);
  const format = useFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const period = addMonths(getPeriod(today), monthOffset);
  const query = useApiQuery(
    'GET /office/collections',
    { query: { period } },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const monthButtons = (
    <>
      <Button variant="outlined" size="small" onClick={() => setMonthOffset(monthOffset - 1)}>
        {t.previousMonth}
      </Button>
      <Button
        variant="outlined"
        size="small"
        disabled={monthOffset === 0}
        onClick={() => setMonthOffset(monthOffset + 1)}
      >
        {t.nextMonth}
      </Button>
    </>
  );
  return (
    <Section title={t.collections(format.period(period))} actions={monthButtons}>
      <QueryView query={query}>
        {({ days }) => <MonthSummary days={days} today={today} />}
      </QueryView>
    </Section>
  );
}
