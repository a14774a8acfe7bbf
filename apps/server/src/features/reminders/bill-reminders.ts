import { getOwedKrw } from '@city-gas/rules/bills';
import { addDays, getSeoulInstant, type Holidays } from '@city-gas/rules/calendar';
import { formatDate, formatPeriod, formatWon } from '@city-gas/rules/format';
import {
  type BillReminderType,
  getDueDateRanges,
  NEW_BILL_DAYS,
} from '@city-gas/rules/reminders-schedule';
import { sql } from 'kysely';
import { buildTextArray } from '../../db/arrays.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { buildRangeCondition, type Reminder } from './reminder.ts';

function selectDueBills(
  type: BillReminderType,
  { db, today }: OperationContext,
  holidays: Holidays,
) {
  const dueDates = getDueDateRanges(today, holidays)[type];
  const bills = db
    .selectFrom('bills')
    .whereRef('paidKrw', '<', 'amountKrw')
    .where('dueDate', '>=', dueDates.first)
    .where('dueDate', '<=', dueDates.last);
  if (type === 'billIssued') {
    return bills.where('issuedAt', '>=', getSeoulInstant(addDays(today, -NEW_BILL_DAYS)));
  }
  return bills
    .where('isDebitScheduled', '=', false)
    // A bill that was loaded after its due date is history.
    .where(sql<boolean>`(issued_at at time zone 'Asia/Seoul')::date <= due_date`);
}

function createBillReminder(type: BillReminderType, templates: Reminder['templates']): Reminder {
  return {
    type,
    templates,
    selectRecipients: (context, range, holidays) =>
      selectDueBills(type, context, holidays)
        .innerJoin('links', 'links.contractId', 'bills.contractId')
        .where(buildRangeCondition('bills.contractId', range))
        .where(buildRangeCondition('links.contractId', range))
        .select([
          'links.userId',
          'links.contractId',
          'bills.id as refId',
          // A correction that moves the due date makes a new deadline, but not a new bill.
          (type === 'billIssued' ? sql<string>`''` : sql<string>`due_date::text`).as('occurrence'),
        ]),
    async loadVariables(context, billIds) {
      const holidays = await context.services.holidayCache.getHolidays(context.db);
      const bills = await selectDueBills(type, context, holidays)
        .where(sql<boolean>`id = any(${buildTextArray(billIds)})`)
        .select(['id', 'period', 'amountKrw', 'paidKrw', 'dueDate'])
        .execute();
      return new Map(
        bills.map((bill) => [
          bill.id,
          (language) => ({
            period: formatPeriod(bill.period, language),
            amount: formatWon(getOwedKrw(bill), language),
            dueDate: formatDate(bill.dueDate, language),
          }),
        ]),
      );
    },
  };
}

export const billIssuedReminder = createBillReminder('billIssued', {
  ko: {
    title: '가스요금이 나왔어요',
    body: '#{period} 요금은 #{amount}이에요. 납부 마감일: #{dueDate}. 고객번호 #{customerNo}',
  },
  en: {
    title: 'Your gas bill is ready',
    body: 'Your #{period} bill is #{amount}, due #{dueDate}. Customer number #{customerNo}',
  },
});

export const billDueSoonReminder = createBillReminder('billDueSoon', {
  ko: {
    title: '납부 마감일이 다가와요',
    body: '#{period} 요금 #{amount}을 #{dueDate}까지 납부해 주세요. 고객번호 #{customerNo}',
  },
  en: {
    title: 'Your gas bill is due soon',
    body: 'Please pay #{amount} for #{period} by #{dueDate}. Customer number #{customerNo}',
  },
});

export const billOverdueReminder = createBillReminder('billOverdue', {
  ko: {
    title: '납부 마감일이 지났어요',
    body: '#{period} 요금 #{amount}의 납부 마감일이 지났어요. 앱에서 바로 납부할 수 있어요. 고객번호 #{customerNo}',
  },
  en: {
    title: 'Your gas bill is overdue',
    body: '#{amount} for #{period} is overdue. You can pay it in the app. Customer number #{customerNo}',
  },
});
