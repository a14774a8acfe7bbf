import type { Bill } from '@city-gas/contract/features/bills';
import { addMonths, type Period } from '@city-gas/rules/calendar';
import { formatUsage } from '@city-gas/rules/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Column, Panel } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { BarChart, type ChartRow } from './bar-chart';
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

  function buildRow(period: Period): ChartRow {
    const monthBills = listBillsOf(period);
    const previousMonthBills = listBillsOf(addMonths(period, -12));
    const hasBill = monthBills.length > 0;
    const value = sumBills(monthBills);
    const previousValue = sumBills(previousMonthBills);
    const nameParts = [format.month(period), hasBill ? formatValue(value) : t('chart.noBill')];
    if (previousMonthBills.length > 0) {
      nameParts.push(t('chart.previousYear', { value: formatValue(previousValue) }));
    }
    return {
      label: format.month(period),
      value,
      previousValue,
      valueText: hasBill ? formatValue(value) : '',
      accessibleName: nameParts.join(', '),
      onPress: hasBill ? () => openMonth(period) : undefined,
    };
  }

  return (
    <Column>
      <Panel accessible>
        <Text color="textMuted">{t('year.total', { year })}</Text>
        <Text variant="amount">{formatValue(sumBills(bills))}</Text>
      </Panel>
      <RadioGroup
        label={t('chart.unit')}
        columnCount={2}
        choices={measures.map((value) => ({ value, label: t(`chart.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <BarChart
        label={t('chart.label', { year })}
        seriesName={t('year.name', { year })}
        previousSeriesName={
          previousBills.length > 0 ? t('year.name', { year: year - 1 }) : undefined
        }
        rows={Array.from({ length: 12 }, (_, index) => buildRow(addMonths(`${year}-01`, index)))}
      />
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
