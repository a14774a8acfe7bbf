import type { Bill } from '@city-gas/contract/features/bills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { BillList } from './bill-list';
import { useYearOfBills } from './queries';

/** With fewer bills than this in the latest year, the year before is listed too. */
const MIN_LISTED_BILL_COUNT = 6;

function YearSection({ customerNo, year }: { customerNo: string; year: number }) {
  const { t } = useTranslation('bills');
  const query = useYearOfBills(customerNo, year);
  const title = t('year.name', { year });
  return (
    <Section title={title}>
      {query.data ? (
        <BillList bills={query.data.items} label={title} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Section>
  );
}

interface MonthViewProps {
  customerNo: string;
  /** In ascending order. */
  years: number[];
  latestBills: Bill[];
}

export function MonthView({ customerNo, years, latestBills }: MonthViewProps) {
  const { t } = useTranslation();
  const [yearCount, setYearCount] = useState(latestBills.length < MIN_LISTED_BILL_COUNT ? 2 : 1);
  return (
    <>
      {years
        .slice(-yearCount)
        .reverse()
        .map((year) => (
          <YearSection key={year} customerNo={customerNo} year={year} />
        ))}
      {yearCount < years.length && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setYearCount(yearCount + 1)}
        />
      )}
    </>
  );
}
