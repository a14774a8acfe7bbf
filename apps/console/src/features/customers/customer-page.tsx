import type { Customer } from '@city-gas/contract/features/customers';
import { MenuItem, Tab, Tabs, TextField } from '@mui/material';
import { useParams, useSearchParams } from 'react-router-dom';
import { useHasRole } from '../../api/auth-provider.ts';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { PageLink } from '../../ui/fields.tsx';
import { DetailPanel, Page } from '../../ui/page.tsx';
import { buildListPath } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { ActivityTab } from './activity-tab.tsx';
import { BillsTab } from './bills-tab.tsx';
import { ContractState, ContractTerm } from './contract-fields.tsx';
import { LinksTab } from './links-tab.tsx';
import { MessagesTab } from './messages-tab.tsx';
import { messages } from './messages.ts';
import { MoneyTab } from './money-tab.tsx';

function ContractSelect({ contract, contracts }: Customer) {
  const t = useMessages(messages);
  const [, setSearchParams] = useSearchParams();
  return (
    <TextField
      select
      label={t.contractsOfNumber(contracts.length)}
      value={contract.id}
      onChange={(event) => setSearchParams({ contract: event.target.value }, { replace: true })}
      sx={{ maxWidth: 480 }}
    >
      {contracts.map((option) => (
        <MenuItem key={option.id} value={option.id}>
          {option.payerName} · <ContractTerm contract={option} />
        </MenuItem>
      ))}
    </TextField>
  );
}

function ContractPanel({ contract }: Customer) {
  const t = useMessages(messages);
  const format = useFormat();
  const { readingStartDay, readingEndDay, inspectionDueOn } = contract;
  return (
    <DetailPanel
      details={[
        { label: t.state, value: <ContractState contract={contract} /> },
        { label: t.contractTerm, value: <ContractTerm contract={contract} /> },
        { label: t.region, value: format.region(contract.region) },
        { label: t.meterNo, value: contract.meterNo },
        {
          label: t.readingWindow,
          value:
            readingStartDay && readingEndDay && format.daysOfMonth(readingStartDay, readingEndDay),
        },
        { label: t.inspectionDueOn, value: inspectionDueOn && format.date(inspectionDueOn) },
      ]}
    />
  );
}

function RecordTabs(customer: Customer) {
  const t = useMessages(messages);
  const [searchParams, setSearchParams] = useSearchParams();
  const { money } = customer;
  const tabs = [
    { id: 'bills', label: t.billsTab, content: money && <BillsTab {...money} /> },
    { id: 'money', label: t.moneyTab, content: money && <MoneyTab {...money} /> },
    { id: 'links', label: t.linksTab, content: <LinksTab {...customer} /> },
    { id: 'activity', label: t.activityTab, content: <ActivityTab {...customer} /> },
    { id: 'messages', label: t.messagesTab, content: <MessagesTab {...customer} /> },
  ].filter((tab) => tab.content);
  const selectedTab = tabs.find((tab) => tab.id === searchParams.get('tab')) ?? tabs[0];

  return (
    <>
      <Tabs
        variant="scrollable"
        value={selectedTab?.id}
        onChange={(_, tab: string) =>
          setSearchParams({ ...Object.fromEntries(searchParams), tab }, { replace: true })
        }
      >
        {tabs.map(({ id, label }) => (
          <Tab key={id} value={id} label={label} />
        ))}
      </Tabs>
      {selectedTab?.content}
    </>
  );
}

export function CustomerPage() {
  const t = useMessages(messages);
  const { no = '' } = useParams();
  const [searchParams] = useSearchParams();
  const canSeeAuditLog = useHasRole(['admin']);
  const query = useApiQuery('GET /office/customers/:no', {
    params: { no },
    query: { contractId: searchParams.get('contract') ?? undefined },
  });
  const contract = query.data?.contract;

  return (
    <Page
      title={contract ? `${contract.payerName} · ${contract.customerNo}` : no}
      description={contract?.address}
      actions={
        canSeeAuditLog && (
          <PageLink to={buildListPath('/audit-log', { customerNo: no })}>{t.auditLog}</PageLink>
        )
      }
    >
      <QueryView query={query}>
        {(customer) => (
          <>
            {customer.contracts.length > 1 && <ContractSelect {...customer} />}
            <ContractPanel {...customer} />
            <RecordTabs {...customer} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
