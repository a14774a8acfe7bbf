import { parseSearchTerm } from '@city-gas/rules/customers';
import { Button, Stack } from '@mui/material';
import { Form, TextInput } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { useSearchParams } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { CustomerLink } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ContractState, ContractTerm } from './contract-fields.tsx';
import { messages } from './messages.ts';

function validateSearchTerm(input: string | null): string | undefined {
  const verdict = parseSearchTerm(input ?? '');
  return verdict.ok ? undefined : `errors.${verdict.reason}`;
}

/** Searches on submit and not on each keystroke, because every result is written to the audit log. */
export function SearchPage() {
  const t = useMessages(messages);
  const [searchParams, setSearchParams] = useSearchParams();
  const search = { q: searchParams.get('q') ?? '', address: searchParams.get('address') ?? '' };
  const submitSearch = ({ q, address }: FieldValues) =>
    setSearchParams(address ? { q, address } : { q });

  return (
    <Page title={t.searchTitle}>
      <Form record={search} onSubmit={submitSearch} noValidate disableInvalidFormNotification>
        <Stack
          direction="row"
          role="search"
          sx={{ alignItems: 'baseline', gap: 1.5, maxWidth: 860 }}
        >
          <TextInput
            source="q"
            label={t.searchTerm}
            helperText={t.searchTermHint}
            validate={validateSearchTerm}
            autoComplete="off"
            autoFocus
            sx={{ flex: 3 }}
          />
          <TextInput
            source="address"
            label={t.addressPart}
            helperText={t.addressPartHint}
            autoComplete="off"
            sx={{ flex: 2 }}
          />
          <Button type="submit" variant="contained" size="large">
            {t.search}
          </Button>
        </Stack>
      </Form>
      {search.q && (
        <PagedList
          key={searchParams.toString()}
          endpoint="GET /office/customers"
          fixedQuery={search}
          isEmbedded
          emptyText={t.noMatches}
          columns={[
            {
              label: t.customerNo,
              render: (contract) => (
                <CustomerLink customerNo={contract.customerNo} contractId={contract.id} />
              ),
            },
            { label: t.payerName, render: (contract) => contract.payerName },
            { label: t.address, render: (contract) => contract.address },
            { label: t.contractTerm, render: (contract) => <ContractTerm contract={contract} /> },
            { label: t.state, render: (contract) => <ContractState contract={contract} /> },
          ]}
        />
      )}
    </Page>
  );
}
