import type { OfficeVisit } from '@city-gas/contract/features/visits';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { Region } from '@city-gas/rules/regions';
import { Box, Button } from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ItemTable } from '../../ui/item-table.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { dayMessages } from './day-messages.ts';
import { DayPicker, useDaySelection } from './day-picker.tsx';
import { useVisitColumns } from './visit-columns.tsx';

// Each technician gets a page of their own, in black even when the console is dark.
const printStyles = {
  '@media print': {
    '& *': { color: 'black !important' },
    '& section + section': { breakBefore: 'page' },
  },
};

function TechnicianSheets(params: { region: Region; date: CalendarDate }) {
  const t = useMessages(dayMessages);
  const format = useFormat();
  const { visit, customer, address } = useVisitColumns();
  const query = useApiQuery('GET /office/centres/:region/days/:date/visits', { params });
  const blankColumn = { label: t.result, render: () => <Box sx={{ width: 130, height: 48 }} /> };
  const getSheetTitle = ({ technician }: OfficeVisit) =>
    technician ? `${technician.name} (${technician.staffNo})` : t.unassigned;

  return (
    <QueryView query={query}>
      {({ items }) => {
        if (items.length === 0) return <EmptyState text={t.empty} />;
        return Array.from(Map.groupBy(items, getSheetTitle), ([title, visits]) => (
          <Section
            key={title}
            title={title}
            description={`${format.region(params.region)} · ${format.date(params.date)}`}
          >
            <ItemTable
              items={visits}
              columns={[visit, customer, address, blankColumn]}
              getKey={({ id }) => id}
            />
          </Section>
        ));
      }}
    </QueryView>
  );
}

export function DaySheetPage() {
  const t = useMessages(dayMessages);
  const selection = useDaySelection();
  const { region, date, daysQuery } = selection;
  const printButton = (
    <Button variant="contained" disabled={!daysQuery.data} onClick={() => window.print()}>
      {t.print}
    </Button>
  );
  return (
    <Box sx={printStyles}>
      <Page title={t.sheetTitle} actions={printButton}>
        <DayPicker selection={selection} dateLabel={t.date} />
        <QueryView query={daysQuery}>
          {() => date && <TechnicianSheets region={region} date={date} />}
        </QueryView>
      </Page>
    </Box>
  );
}
