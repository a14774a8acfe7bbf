import type { Customer } from '@city-gas/contract/features/customers';
import { useMessages } from '../../i18n/messages.ts';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

type Contract = Customer['contracts'][number];

export function ContractTerm({
  contract: { startsOn, endsOn },
}: {
  contract: Pick<Contract, 'startsOn' | 'endsOn'>;
}) {
  const format = useFormat();
  return `${format.date(startsOn)}\u00A0~ ${endsOn ? format.date(endsOn) : ''}`;
}

export function ContractState({ contract }: { contract: Contract }) {
  const t = useMessages(messages);
  return contract.hasEnded ? (
    <StateBadge tone="neutral" label={t.contractEnded} />
  ) : (
    <StateBadge tone="success" label={t.contractOpen} />
  );
}
