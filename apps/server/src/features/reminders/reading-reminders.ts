import { formatDate } from '@city-gas/rules/format';
import {
  listDueReadingWindows,
  type ReadingReminderType,
} from '@city-gas/rules/reminders-schedule';
import { sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { selectActiveContracts } from './active-contracts.ts';
import { buildRangeCondition, type Reminder } from './reminder.ts';

interface WindowRow {
  startDay: number;
  endDay: number;
  startDate: string;
  endDate: string;
}

function selectUnreadContracts(type: ReadingReminderType, context: OperationContext) {
  const windows = listDueReadingWindows(type, context.today);
  const windowTable = sql<WindowRow>`unnest(
    ${windows.map((window) => window.startDay)}::smallint[],
    ${windows.map((window) => window.endDay)}::smallint[],
    ${windows.map((window) => window.start)}::date[],
    ${windows.map((window) => window.end)}::date[]
  )`.as<'windows'>(sql`windows (start_day, end_day, start_date, end_date)`);
  return selectActiveContracts(context)
    .innerJoin(windowTable, (join) =>
      join.onRef('startDay', '=', 'readingStartDay').onRef('endDay', '=', 'readingEndDay'),
    )
    .where(
      sql<boolean>`not exists (
        select from readings
        where contract_id = contracts.id and window_start = start_date and state <> 'rejected'
      )`,
    );
}

function createReadingReminder(
  type: ReadingReminderType,
  templates: Reminder['templates'],
): Reminder {
  return {
    type,
    templates,
    selectRecipients: (context, range) =>
      selectUnreadContracts(type, context)
        .innerJoin('links', 'links.contractId', 'contracts.id')
        .where(buildRangeCondition('contracts.id', range))
        .where(buildRangeCondition('links.contractId', range))
        .select([
          'links.userId',
          'links.contractId',
          sql<string>`contracts.id::text`.as('refId'),
          sql<string>`start_date::text`.as('occurrence'),
        ]),
    async loadVariables(context, contractIds) {
      const contracts = await selectUnreadContracts(type, context)
        .select(['contracts.id', 'endDate'])
        .where(sql<boolean>`contracts.id = any(${contractIds})`)
        .execute();
      return new Map(
        contracts.map(({ id, endDate }) => [
          String(id),
          (language) => ({ endDate: formatDate(endDate, language) }),
        ]),
      );
    },
  };
}

export const windowOpenedReminder = createReadingReminder('readingWindowOpened', {
  ko: {
    title: '자가검침 기간이에요',
    body: '자가검침 기간이에요. #{endDate}까지 계량기 숫자를 앱에 입력해 주세요. 고객번호 #{customerNo}',
  },
  en: {
    title: 'Time to read your meter',
    body: 'Self-reading is open. Send your meter reading in the app by #{endDate}. Customer number #{customerNo}',
  },
});

export const windowClosingReminder = createReadingReminder('readingWindowClosing', {
  ko: {
    title: '자가검침 기간이 곧 끝나요',
    body: '자가검침이 #{endDate}에 끝나요. 계량기 숫자를 앱에 입력해 주세요. 고객번호 #{customerNo}',
  },
  en: {
    title: 'Self-reading closes soon',
    body: 'Self-reading closes on #{endDate}. Send your meter reading in the app. Customer number #{customerNo}',
  },
});
