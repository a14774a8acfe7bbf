import type { Customer } from '@city-gas/contract/features/customers';
import { useMessages } from '../../i18n/messages.ts';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

interface ContractProps {
  contract: Customer['contracts'][number];
}

export function ContractTerm({ contract: { startsOn, endsOn } }: ContractProps) {
  const format = useFormat();
  return `${format.date(startsOn)} ~ ${endsOn ? format.date(endsOn) : ''}`;
}

export function ContractState({ contract }: ContractProps) {
  const t = useMessages(messages);
  return contract.hasEnded ? (
    <StateBadge tone="neutral" label={t.contractEnded} />
  ) : (
    <StateBadge tone="success" label={t.contractOpen} />
  );
}
