import type { Bill } from '@city-gas/contract/features/bills';
import { addMonths, type Period } from '@city-gas/rules/calendar';
import { formatUsage } from '@city-gas/rules/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Column, Panel } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { List, ListRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { BarChart } from './bar-chart';
import { BillList, openBill } from './bill-list';
import { useYearOfBills } from './queries';

const measures = ['amountKrw', 'usageM3'] as const;

export function YearView({
  customerNo,
  year,
  bills,
}: {
  customerNo: string;
  year: number;
  bills: Bill[];
}) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  const [measure, setMeasure] = useState<(typeof measures)[number]>('amountKrw');
  const [expandedPeriod, setExpandedPeriod] = useState<Period | null>(null);
  const previousBills = useYearOfBills(customerNo, year - 1).data?.items ?? [];

  const formatValue = measure === 'amountKrw' ? format.won : formatUsage;
  const sumBills = (items: Bill[]) => items.reduce((total, bill) => total + bill[measure], 0);
  const listBillsOf = (period: Period) =>
    [...bills, ...previousBills].filter((bill) => bill.period === period);

  function openMonth(period: Period): void {
    const [firstBill, ...otherBills] = listBillsOf(period);
    if (otherBills.length > 0) setExpandedPeriod(period);
    else if (firstBill) openBill(firstBill);
  }

  const periods = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  const getPressHandler = (period: Period) =>
    listBillsOf(period).length > 0 ? () => openMonth(period) : undefined;

  function renderMonth(period: Period) {
    const monthBills = listBillsOf(period);
    const previousMonthBills = listBillsOf(addMonths(period, -12));
    if (monthBills.length === 0) return null;
    const previousValue = formatValue(sumBills(previousMonthBills));
    return (
      <ListRow
        key={period}
        title={format.month(period)}
        value={formatValue(sumBills(monthBills))}
        subtitle={
          previousMonthBills.length > 0
            ? t('chart.previousYear', { value: previousValue })
            : undefined
        }
        onPress={getPressHandler(period)}
      />
    );
  }

  return (
    <Column>
      <Panel style={{ paddingHorizontal: spacing.medium, gap: spacing.gutter }}>
        <View accessible style={{ paddingHorizontal: spacing.small }}>
          <Text color="textMuted">{t('year.total', { year })}</Text>
          <Text variant="amount">{formatValue(sumBills(bills))}</Text>
        </View>
        <BarChart
          seriesName={t('year.name', { year })}
          previousSeriesName={
            previousBills.length > 0 ? t('year.name', { year: year - 1 }) : undefined
          }
          columns={periods.map((period, index) => ({
            label: String(index + 1),
            value: sumBills(listBillsOf(period)),
            previousValue: sumBills(listBillsOf(addMonths(period, -12))),
            onPress: getPressHandler(period),
          }))}
        />
      </Panel>
      <RadioGroup
        label={t('chart.unit')}
        columnCount={2}
        choices={measures.map((value) => ({ value, label: t(`chart.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <List label={t('chart.label', { year })}>{periods.map(renderMonth)}</List>
      {expandedPeriod !== null && (
        <Sheet isOpen title={format.period(expandedPeriod)} onClose={() => setExpandedPeriod(null)}>
          <BillList
            bills={listBillsOf(expandedPeriod)}
            onOpen={(bill) => {
              setExpandedPeriod(null);
              openBill(bill);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}
