import { TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { messages } from './messages.ts';
import { ReadingQueue } from './reading-queue.tsx';

export function ReadingsPage() {
  const t = useMessages(messages);
  return (
    <Page title={t.title} description={t.shortcuts}>
      <PagedList
        endpoint="GET /office/readings"
        tabs={{ source: 'state', labels: t.states }}
        defaultQuery={{ state: 'submitted' }}
        filters={[<TextInput key="customerNo" source="customerNo" label={t.customerNo} alwaysOn />]}
        emptyText={t.empty}
      >
        {(readings) => <ReadingQueue readings={readings} />}
      </PagedList>
    </Page>
  );
}
