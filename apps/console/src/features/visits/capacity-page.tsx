import type { OfficeDay } from '@city-gas/contract/features/visits';
import type { Region } from '@city-gas/rules/regions';
import { visitSlots } from '@city-gas/rules/visits';
import { closedCapacity, isDayClosed, isSlotOverbooked } from '@city-gas/rules/visits-schedule';
import { Button } from '@mui/material';
import { useState } from 'react';
import { useApiMutation } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { PageLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { buildListPath } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CapacityInputs } from '../centres/capacity-inputs.tsx';
import { AffectedVisitsDialog, type CapacityChange } from './affected-visits-dialog.tsx';
import { dayMessages } from './day-messages.ts';
import { DayPicker, useDaySelection } from './day-picker.tsx';

const endpoint = 'PUT /office/centres/:region/days/:date';

interface DayButtonsProps {
  region: Region;
  day: OfficeDay;
  onSuccess: (change: CapacityChange) => void;
}

function DayButtons({ region, day, onSuccess }: DayButtonsProps) {
  const t = useMessages(dayMessages);
  const title = useFormat().dateWithWeekday(day.date);
  const options = { successMessage: t.saved, onSuccess };
  const restoration = useApiMutation(endpoint, options);
  const params = { region, date: day.date };
  return (
    <ButtonRow>
      {day.isOverridden && (
        <Button
          variant="outlined"
          size="small"
          loading={restoration.isPending}
          onClick={() => restoration.mutate({ params, body: { capacity: null } })}
        >
          {t.restore}
        </Button>
      )}
      {!isDayClosed(day.capacity) && (
        <FormDialogButton
          {...options}
          endpoint={endpoint}
          label={t.close}
          title={title}
          description={t.closeDescription(day.booked.am + day.booked.pm)}
          defaultValues={{}}
          buildRequest={() => ({ params, body: { capacity: closedCapacity } })}
          submitLabel={t.close}
        />
      )}
      <FormDialogButton
        {...options}
        endpoint={endpoint}
        label={t.setCapacity}
        title={title}
        defaultValues={{ capacity: day.capacity }}
        buildRequest={(body) => ({ params, body })}
        submitLabel={t.save}
      >
        <CapacityInputs />
      </FormDialogButton>
    </ButtonRow>
  );
}

function DayBadges({ day }: { day: OfficeDay }) {
  const t = useMessages(dayMessages);
  const isClosed = isDayClosed(day.capacity);
  const isOverbooked = visitSlots.some((slot) => isSlotOverbooked(day, slot));
  return (
    <>
      {isClosed && <StateBadge tone="neutral" label={t.closed} />}
      {!isClosed && day.isOverridden && <StateBadge tone="success" label={t.overridden} />}{' '}
      {isOverbooked && <StateBadge tone="danger" label={t.overbooked} />}
    </>
  );
}

export function CapacityPage() {
  const t = useMessages(dayMessages);
  const format = useFormat();
  const selection = useDaySelection();
  const { region, daysQuery } = selection;
  const [change, setChange] = useState<CapacityChange>();
  const columns: Column<OfficeDay>[] = [
    {
      label: t.date,
      render: ({ date }) => (
        <PageLink to={buildListPath('/visits', { region, date })}>
          {format.dateWithWeekday(date)}
        </PageLink>
      ),
    },
    ...visitSlots.map((slot) => ({
      label: t.slotLoad[slot],
      render: (day: OfficeDay) => `${day.booked[slot]} / ${day.capacity[slot]}`,
    })),
    { label: t.state, render: (day) => <DayBadges day={day} /> },
    {
      label: t.actions,
      align: 'right',
      render: (day) => <DayButtons region={region} day={day} onSuccess={setChange} />,
    },
  ];
  return (
    <Page title={t.capacityTitle} description={t.capacityDescription}>
      <DayPicker selection={selection} dateLabel={t.firstDate} />
      <QueryView query={daysQuery}>
        {({ items }) => <ItemTable items={items} columns={columns} getKey={({ id }) => id} />}
      </QueryView>
      {change && change.affectedVisits.length > 0 && (
        <AffectedVisitsDialog
          region={region}
          change={change}
          onClose={() => setChange(undefined)}
        />
      )}
    </Page>
  );
}
