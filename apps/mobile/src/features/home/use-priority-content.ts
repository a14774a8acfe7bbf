import type { Bill } from '@city-gas/contract/features/bills';
import type { Home } from '@city-gas/contract/features/home';
import { isPayable } from '@city-gas/rules/bills';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { Tone } from '../../ui/tones';

interface PriorityContent {
  heading: string;
  badge?: { tone: Tone; label: string };
  headline?: string;
  detail: string;
  actionLabel: string;
  path: string;
}

export function usePriorityContent(priority: Home['priority']): PriorityContent {
  const { t } = useTranslation('home');
  const format = useFormat();

  function describeBill(bill: Bill): PriorityContent {
    const content = {
      heading: t('bill.heading', { period: format.period(bill.period) }),
      detail: t(`bill.${bill.status}`, { date: format.date(bill.dueDate) }),
    };
    return isPayable(bill.status)
      ? { ...content, headline: format.won(bill.owedKrw), actionLabel: t('bill.pay'), path: '/pay' }
      : {
          ...content,
          badge:
            bill.status === 'paid' ? { tone: 'success', label: t('bill.paidBadge') } : undefined,
          headline: format.won(bill.amountKrw),
          actionLabel: t('bill.view'),
          path: `/bills/${encodeURIComponent(bill.id)}`,
        };
  }

  switch (priority.kind) {
    case 'overdueBill':
      return {
        ...describeBill(priority.bill),
        ...(priority.billCount > 1 && {
          heading: t('bill.overdueHeading', { billCount: priority.billCount }),
        }),
        badge: { tone: 'danger', label: t('attention.overdueBill') },
        headline: format.won(priority.totalOwedKrw),
      };
    case 'readingOpen':
      return {
        heading: t('reading.heading'),
        headline: t('reading.headline', { date: format.date(priority.windowEnd) }),
        detail: t('reading.detail'),
        actionLabel: t('reading.action'),
        path: '/readings',
      };
    case 'visitSoon': {
      const { id, type, date, slot, state } = priority.visit;
      return {
        heading: t(`visit.heading.${type}`),
        headline: t(`visit.${slot}`, { date: format.date(date) }),
        detail: t(state === 'confirmed' ? 'visit.confirmed' : 'visit.unconfirmed'),
        actionLabel: t('visit.action'),
        path: `/visits/${id}`,
      };
    }
    case 'billDueSoon':
      return {
        ...describeBill(priority.bill),
        badge: { tone: 'warning', label: t('attention.billDueSoon') },
      };
    case 'requestUpdate': {
      const { id, kind, state } = priority.request;
      return {
        heading: t(`request.heading.${kind}`),
        headline: t(`request.${state}`),
        detail: t('request.detail'),
        actionLabel: t('request.action'),
        path: `/requests/${id}`,
      };
    }
    case 'currentBill':
      if (priority.bill) return describeBill(priority.bill);
      return {
        heading: t('noBill.heading'),
        detail: t('noBill.detail'),
        actionLabel: t('noBill.action'),
        path: '/auto-debit',
      };
  }
}
