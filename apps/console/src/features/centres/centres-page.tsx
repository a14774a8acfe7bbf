import type { OfficeCentre } from '@city-gas/contract/features/centres';
import { weekdayNames } from '@city-gas/rules/centres';
import { formatPhone } from '@city-gas/rules/format';
import { type Region, regions } from '@city-gas/rules/regions';
import { CheckboxGroupInput, required, TextInput } from 'react-admin';
import { useApiQuery } from '../../api/hooks.ts';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { PhoneLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CapacityInputs } from './capacity-inputs.tsx';
import { messages } from './messages.ts';

interface Area {
  region: Region;
  centre?: OfficeCentre;
}

const newCentre = {
  name: '',
  phone: '',
  hours: '',
  nameEn: '',
  hoursEn: '',
  capacity: { am: 10, pm: 10 },
  closedWeekdays: [0],
};

function EditCentreButton({ region, centre }: Area) {
  const t = useMessages(messages);
  const format = useFormat();
  const weekdays = weekdayNames[useLanguage()];
  return (
    <FormDialogButton
      endpoint="PUT /office/centres/:id"
      label={centre ? t.edit : t.add}
      title={t.editTitle(format.region(region))}
      description={centre && t.editDescription}
      maxWidth="sm"
      defaultValues={centre ? { ...centre, phone: formatPhone(centre.phone) } : newCentre}
      buildRequest={(body) => ({ params: { id: region }, body })}
      submitLabel={t.save}
      successMessage={t.saved}
    >
      <TextInput source="name" label={t.name} validate={required()} />
      <TextInput source="phone" label={t.phone} type="tel" validate={required()} />
      <TextInput source="hours" label={t.hours} validate={required()} />
      <TextInput source="nameEn" label={t.nameEn} />
      <TextInput source="hoursEn" label={t.hoursEn} />
      <CapacityInputs />
      <CheckboxGroupInput
        source="closedWeekdays"
        label={t.closedWeekdays}
        choices={weekdays.map((name, id) => ({ id, name }))}
      />
    </FormDialogButton>
  );
}

export function CentresPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const weekdays = weekdayNames[useLanguage()];
  const query = useApiQuery('GET /office/centres', {});
  const columns: Column<Area>[] = [
    { label: t.area, render: ({ region }) => <b>{format.region(region)}</b> },
    {
      label: t.name,
      render: ({ centre }) => centre?.name ?? <StateBadge tone="danger" label={t.missing} />,
    },
    { label: t.phone, render: ({ centre }) => centre && <PhoneLink phone={centre.phone} /> },
    { label: t.hours, render: ({ centre }) => centre?.hours },
    {
      label: t.capacity,
      render: ({ centre }) => centre && `${centre.capacity.am} / ${centre.capacity.pm}`,
    },
    {
      label: t.closedWeekdays,
      render: ({ centre }) =>
        weekdays.filter((_, weekday) => centre?.closedWeekdays.includes(weekday)).join(', ') ||
        null,
    },
    { label: t.actions, align: 'right', render: (area) => <EditCentreButton {...area} /> },
  ];
  return (
    <Page title={t.title} description={t.description}>
      <QueryView query={query}>
        {({ items }) => (
          <ItemTable
            items={regions.map((region) => ({
              region,
              centre: items.find((centre) => centre.region === region),
            }))}
            columns={columns}
            getKey={(area) => area.region}
          />
        )}
      </QueryView>
    </Page>
  );
}
