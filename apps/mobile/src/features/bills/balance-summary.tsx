import type { Bill } from '@city-gas/contract/features/bills';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/rows';
import { BillStatusBadge, openBill } from './bill-list';

export function CreditBanner({ creditKrw }: { creditKrw: number }) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  if (creditKrw === 0) return null;
  return (
    <Banner
      tone="success"
      icon={HandCoins}
      title={t('credit.title', { amount: format.won(creditKrw) })}
      message={t('credit.message')}
    >
      <Button
        variant="secondary"
        label={t('credit.claim')}
        onPress={() => router.push('/requests/new?kind=refund')}
      />
    </Banner>
  );
}

export function UnpaidSection({ bills }: { bills: Bill[] }) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  if (bills.length === 0) return null;
  return (
    <Section title={t('unpaid')}>
      <List label={t('unpaid')}>
        {bills.map((bill) => (
          <ListRow
            key={bill.id}
            title={format.period(bill.period)}
            subtitle={t('dueBy', { date: format.date(bill.dueDate) })}
            value={format.won(bill.owedKrw)}
            badge={<BillStatusBadge status={bill.status} />}
            onPress={() => openBill(bill)}
          />
        ))}
      </List>
    </Section>
  );
}
