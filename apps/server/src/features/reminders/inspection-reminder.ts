import { addDays } from '@city-gas/rules/calendar';
import { formatDate } from '@city-gas/rules/format';
import { INSPECTION_NOTICE_DAYS } from '@city-gas/rules/reminders-schedule';
import { type NotNull, sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { selectActiveContracts } from './active-contracts.ts';
import { buildRangeCondition, type Reminder } from './reminder.ts';

/** A safety check this recent counts, although the supplier may not have moved the due date yet. */
const RECENT_CHECK_DAYS = 30;

function selectUnbookedContracts(context: OperationContext) {
  const { today } = context;
  return selectActiveContracts(context)
    .where('inspectionDueOn', '>=', today)
    .where('inspectionDueOn', '<=', addDays(today, INSPECTION_NOTICE_DAYS))
    .where(
      sql<boolean>`not exists (
        select from visits
        where contract_id = contracts.id and type = 'safetyCheck' and state <> 'cancelled'
          and date >= ${addDays(today, -RECENT_CHECK_DAYS)}
      )`,
    );
}

export const inspectionReminder: Reminder = {
  type: 'inspectionDue',
  templates: {
    ko: {
      title: '안전점검을 받을 때예요',
      body: '#{dueDate}까지 가스 안전점검을 받아야 해요. 앱에서 편한 날로 예약해 주세요. 고객번호 #{customerNo}',
    },
    en: {
      title: 'Your safety check is due',
      body: 'Your gas safety check is due by #{dueDate}. Book a visit in the app. Customer number #{customerNo}',
    },
  },
  selectRecipients: (context, range) =>
    selectUnbookedContracts(context)
      .innerJoin('links', 'links.contractId', 'contracts.id')
      .where(buildRangeCondition('contracts.id', range))
      .where(buildRangeCondition('links.contractId', range))
      .select([
        'links.userId',
        'links.contractId',
        sql<string>`contracts.id::text`.as('refId'),
        sql<string>`inspection_due_on::text`.as('occurrence'),
      ]),
  async loadVariables(context, contractIds) {
    const contracts = await selectUnbookedContracts(context)
      .select(['id', 'inspectionDueOn'])
      .where(sql<boolean>`id = any(${contractIds})`)
      .$narrowType<{ inspectionDueOn: NotNull }>()
      .execute();
    return new Map(
      contracts.map(({ id, inspectionDueOn }) => [
        String(id),
        (language) => ({ dueDate: formatDate(inspectionDueOn, language) }),
      ]),
    );
  },
};
