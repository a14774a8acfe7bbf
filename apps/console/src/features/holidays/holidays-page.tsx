import type { Holiday } from '@city-gas/contract/features/holidays';
import type { ResponseOf } from '@city-gas/contract/types';
import { Alert } from '@mui/material';
import { useState } from 'react';
import { DateInput, required, TextInput } from 'react-admin';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { PageLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { buildListPath } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

function HolidayButtons({ holiday: { date, name } }: { holiday: Holiday }) {
  const t = useMessages(messages);
  return (
    <ButtonRow>
      <FormDialogButton
        endpoint="PUT /office/holidays/:date"
        label={t.rename}
        title={t.rename}
        defaultValues={{ name }}
        buildRequest={(body) => ({ params: { date }, body })}
        submitLabel={t.save}
        successMessage={t.saved}
      >
        <TextInput source="name" label={t.name} validate={required()} />
      </FormDialogButton>
      <FormDialogButton
        endpoint="DELETE /office/holidays/:date"
        label={t.remove}
        title={t.removeTitle(name)}
        description={t.removeDescription}
        defaultValues={{}}
        buildRequest={() => ({ params: { date } })}
        submitLabel={t.remove}
        successMessage={t.removed}
        isDestructive
      />
    </ButtonRow>
  );
}

export function HolidaysPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const query = useApiQuery('GET /office/holidays', {});
  const [added, setAdded] = useState<ResponseOf<'PUT /office/holidays/:date'>>();
  const columns: Column<Holiday>[] = [
    { label: t.date, render: ({ date }) => format.date(date) },
    { label: t.name, render: ({ name }) => name },
    { label: t.actions, align: 'right', render: (holiday) => <HolidayButtons holiday={holiday} /> },
  ];
  const addButton = (
    <FormDialogButton
      endpoint="PUT /office/holidays/:date"
      label={t.add}
      title={t.add}
      defaultValues={{ date: '', name: '' }}
      buildRequest={({ date, name }) => ({ params: { date }, body: { name } })}
      submitLabel={t.save}
      successMessage={t.saved}
      onSuccess={setAdded}
      isMainAction
    >
      <DateInput source="date" label={t.date} validate={required()} />
      <TextInput source="name" label={t.name} validate={required()} />
    </FormDialogButton>
  );
  return (
    <Page title={t.title} description={t.description} actions={addButton}>
      {added && added.openVisitCount > 0 && (
        <Alert severity="warning">
          {t.hasVisits(format.date(added.date), added.openVisitCount)}{' '}
          <PageLink to={buildListPath('/visits', { date: added.date })}>{t.showVisits}</PageLink>
        </Alert>
      )}
      <QueryView query={query}>
        {({ items }) => <ItemTable items={items} columns={columns} getKey={({ id }) => id} />}
      </QueryView>
    </Page>
  );
}
