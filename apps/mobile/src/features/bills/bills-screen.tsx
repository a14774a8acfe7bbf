import type { Link } from '@city-gas/contract/features/links';
import { isPayable } from '@city-gas/rules/bills';
import { sumOwedKrw } from '@city-gas/rules/pay';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScreenLink } from '../../ui/screen-link';
import { StatusMessage } from '../../ui/status-message';
import { Tabs } from '../../ui/tabs';
import { ForecastLink } from '../insights/forecast-link';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { CreditBanner, UnpaidSection } from './balance-summary';
import { MonthView } from './month-view';
import { useBalance, useYearOfBills } from './queries';
import { YearStepper } from './year-stepper';
import { YearView } from './year-view';

const views = ['month', 'year'] as const;

function LinkedBillsScreen({ link }: { link: Link }) {
  const { t } = useTranslation('bills');
  const format = useFormat();
  const [view, setView] = useState<(typeof views)[number]>('month');
  const [chosenYear, setChosenYear] = useState<number>();
  const balance = useBalance(link.customerNo);
  const latestYear = balance.data?.years.at(-1);
  const year = view === 'year' ? (chosenYear ?? latestYear) : latestYear;
  const yearOfBills = useYearOfBills(link.customerNo, year);
  const bills = yearOfBills.data?.items;
  const payableBills = balance.data?.owedBills.filter((bill) => isPayable(bill.status)) ?? [];

  // One banner covers both responses, with the time of the older one.
  const combinedQuery = {
    ...balance,
    error: balance.error ?? yearOfBills.error,
    dataUpdatedAt: Math.min(balance.dataUpdatedAt, yearOfBills.dataUpdatedAt),
    refetch: () => Promise.all([balance.refetch(), yearOfBills.refetch()]),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={getLinkLabel(link)}
      isFooterFirst
      footer={
        payableBills.length > 0 && (
          <Button
            label={t('pay', { amount: format.won(sumOwedKrw(payableBills)) })}
            onPress={() => router.push('/pay')}
          />
        )
      }
    >
      <QueryView query={bills ? combinedQuery : balance}>
        {({ years, creditKrw }) =>
          year === undefined ? (
            <StatusMessage
              icon={ReceiptText}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <>
              <Tabs
                label={t('view.label')}
                tabs={views.map((value) => ({ value, label: t(`view.${value}`) }))}
                value={view}
                onChange={setView}
              />
              {view === 'month' && <CreditBanner creditKrw={creditKrw} />}
              {view === 'month' && <UnpaidSection bills={payableBills} />}
              {view === 'month' && !link.hasEnded && <ForecastLink />}
              {view === 'year' && (
                <YearStepper year={year} years={years} onChange={setChosenYear} />
              )}
              {!bills && <QueryView query={yearOfBills}>{() => null}</QueryView>}
              {bills && view === 'month' && (
                <MonthView customerNo={link.customerNo} years={years} latestBills={bills} />
              )}
              {bills && view === 'year' && (
                <YearView customerNo={link.customerNo} year={year} bills={bills} />
              )}
              <ScreenLink icon={ReceiptText} title={t('history')} path="/payments" />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function BillsScreen() {
  const { t } = useTranslation('bills');
  return (
    <RequireLink title={t('title')}>{(link) => <LinkedBillsScreen link={link} />}</RequireLink>
  );
}
