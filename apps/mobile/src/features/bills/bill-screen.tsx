import type { BillDetail, LedgerEntry } from '@city-gas/contract/features/bills';
import { isPayable } from '@city-gas/rules/bills';
import { formatUsage } from '@city-gas/rules/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { selectCustomerNo } from '../../session';
import { Button } from '../../ui/button';
import { layout, Panel, Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow, List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BillInsights } from '../insights/bill-insights';
import { BillPdfButton } from '../papers/pdf-buttons';
import { BillStatusBadge } from './bill-list';
import { useBill } from './queries';

function BillSummary({ bill }: { bill: BillDetail }) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  const isPartlyPaid = bill.owedKrw > 0 && bill.owedKrw < bill.amountKrw;
  return (
    <Panel>
      <View style={layout.spread}>
        <Text color="textMuted">{t('bill.amount')}</Text>
        <BillStatusBadge status={bill.status} />
      </View>
      <Text variant="amount">{format.won(bill.amountKrw)}</Text>
      {isPartlyPaid && <DetailRow label={t('bill.owed')} value={format.won(bill.owedKrw)} />}
      {bill.creditKrw > 0 && (
        <DetailRow label={t('bill.credit')} value={format.won(bill.creditKrw)} />
      )}
      <DetailRow label={t('bill.usage')} value={formatUsage(bill.usageM3)} />
      <DetailRow label={t('bill.dueDate')} value={format.fullDate(bill.dueDate)} />
      <DetailRow label={t('bill.customerNo')} value={bill.customerNo} />
    </Panel>
  );
}

function EntryRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  const { kind, payerName, paymentId, receiptNo } = entry;
  const titleParts = [t(`entryKind.${kind}`), payerName];
  const subtitleLines = [
    format.dateTime(entry.receivedAt),
    receiptNo && t('bill.receipt', { receiptNo }),
  ];
  return (
    <ListRow
      title={titleParts.filter(Boolean).join(' · ')}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={format.won(entry.amountKrw)}
      onPress={paymentId ? () => router.push(`/payments/${paymentId}`) : undefined}
    />
  );
}

function openPayScreen(customerNo: string): void {
  selectCustomerNo(customerNo);
  router.push('/pay');
}

export function BillScreen() {
  const { t } = useTranslation('bills');
  const format = useFormat();
  const query = useBill(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Screen
      title={data ? t('bill.periodTitle', { period: format.period(data.period) }) : t('bill.title')}
      isFooterFirst
      footer={
        data &&
        isPayable(data.status) && (
          <Button label={t('goToPay')} onPress={() => openPayScreen(data.customerNo)} />
        )
      }
    >
      <QueryView query={query}>
        {(bill) => (
          <>
            <BillSummary bill={bill} />
            <BillInsights billId={bill.id} />
            {bill.entries.length > 0 && (
              <Section title={t('bill.entries')}>
                <List>
                  {bill.entries.map((entry) => (
                    <EntryRow key={entry.id} entry={entry} />
                  ))}
                </List>
              </Section>
            )}
            <BillPdfButton bill={bill} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
