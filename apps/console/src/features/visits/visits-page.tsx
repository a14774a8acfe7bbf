import { regions } from '@city-gas/rules/regions';
import { DateInput, SelectInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { useVisitColumns } from './visit-columns.tsx';

export function VisitsPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const columns = useVisitColumns();
  const regionChoices = regions.map((id) => ({ id, name: format.region(id) }));
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/visits"
        tabs={{ source: 'state', labels: t.tabs }}
        defaultQuery={{ state: 'unconfirmed' }}
        filters={[
          <SelectInput
            key="region"
            source="region"
            label={t.area}
            choices={regionChoices}
            alwaysOn
          />,
          <DateInput key="date" source="date" label={t.date} alwaysOn />,
        ]}
        columns={Object.values(columns)}
        emptyText={t.empty}
      />
    </Page>
  );
}
