import type { OfficeTariff } from '@city-gas/contract/features/tariffs';
import type { ResponseOf } from '@city-gas/contract/types';
import { formatNumber } from '@city-gas/rules/format';
import { tariffFields } from '@city-gas/rules/tariffs';
import { Alert } from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { AddTariffButton, TariffButtons } from './tariff-buttons.tsx';

function TariffTable({ items, currentId, today }: ResponseOf<'GET /office/tariffs'>) {
  const t = useMessages(messages);
  const format = useFormat();

  function renderState({ id, effectiveOn }: OfficeTariff) {
    if (id === currentId) return <StateBadge tone="success" label={t.states.current} />;
    if (effectiveOn > today) return <StateBadge tone="warning" label={t.states.upcoming} />;
    return <StateBadge tone="neutral" label={t.states.past} />;
  }

  const columns: Column<OfficeTariff>[] = [
    { label: t.effectiveOn, render: ({ effectiveOn }) => format.date(effectiveOn) },
    { label: t.state, render: renderState },
    ...tariffFields.map((field): Column<OfficeTariff> => ({
      label: t.fields[field],
      align: 'right',
      render: (tariff) => formatNumber(tariff[field]),
    })),
    { label: t.actions, align: 'right', render: (tariff) => <TariffButtons tariff={tariff} /> },
  ];
  return (
    <>
      {currentId === null && <Alert severity="warning">{t.noCurrent}</Alert>}
      <ItemTable items={items} columns={columns} getKey={({ id }) => id} emptyText={t.empty} />
    </>
  );
}

export function TariffsPage() {
  const t = useMessages(messages);
  const query = useApiQuery('GET /office/tariffs', {});
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={query.data && <AddTariffButton latest={query.data.items[0]} />}
    >
      <QueryView query={query}>{(tariffs) => <TariffTable {...tariffs} />}</QueryView>
    </Page>
  );
}
