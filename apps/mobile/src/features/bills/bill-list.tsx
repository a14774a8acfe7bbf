import type { Bill } from '@city-gas/contract/features/bills';
import type { BillStatus } from '@city-gas/rules/bills';
import { formatUsage } from '@city-gas/rules/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { List, ListRow } from '../../ui/rows';
import type { Tone } from '../../ui/tones';

const statusTones: Record<BillStatus, Tone> = {
  unpaid: 'warning',
  overdue: 'danger',
  paid: 'success',
  autoDebit: 'neutral',
};

export function openBill(bill: { id: string }): void {
  router.push({ pathname: '/bills/[id]', params: { id: bill.id } });
}

export function BillStatusBadge({ status }: { status: BillStatus }) {
  const { t } = useTranslation('bills');
  return <Badge tone={statusTones[status]} label={t(`status.${status}`)} />;
}

export function BillList({
  bills,
  label,
  onOpen = openBill,
}: {
  bills: Bill[];
  label?: string;
  onOpen?: (bill: Bill) => void;
}) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  return (
    <List label={label}>
      {bills.map((bill) => (
        <ListRow
          key={bill.id}
          title={`${format.month(bill.period)} · ${formatUsage(bill.usageM3)}`}
          subtitle={t('dueBy', { date: format.date(bill.dueDate) })}
          value={format.won(bill.amountKrw)}
          badge={<BillStatusBadge status={bill.status} />}
          onPress={() => onOpen(bill)}
        />
      ))}
    </List>
  );
}
