import { TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { CustomerLink } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { ContractTerm } from '../customers/contract-fields.tsx';
import { messages } from './messages.ts';
import { AreaScheduleButton, ContractScheduleButton } from './schedule-dialogs.tsx';

export function ContractsPage() {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Page title={t.title} description={t.description} actions={<AreaScheduleButton />}>
      <PagedList
        endpoint="GET /office/contracts"
        filters={[
          <TextInput key="prefix" source="customerNoPrefix" label={t.customerNo} alwaysOn />,
        ]}
        emptyText={t.empty}
        columns={[
          {
            label: t.customerNo,
            render: ({ id, customerNo, payerName }) => (
              <CustomerLink customerNo={customerNo} name={payerName} contractId={id} />
            ),
          },
          { label: t.region, render: (contract) => format.region(contract.region) },
          { label: t.address, render: (contract) => contract.address },
          {
            label: t.term,
            render: (contract) => <ContractTerm contract={contract} />,
          },
          {
            label: t.readingWindow,
            render: ({ readingStartDay, readingEndDay }) =>
              readingStartDay &&
              readingEndDay &&
              format.daysOfMonth(readingStartDay, readingEndDay),
          },
          {
            label: t.inspectionDueOn,
            render: ({ inspectionDueOn }) => inspectionDueOn && format.date(inspectionDueOn),
          },
          {
            label: t.schedule,
            align: 'right',
            render: (contract) => <ContractScheduleButton contract={contract} />,
          },
        ]}
      />
    </Page>
  );
}
