import { addDays } from '@city-gas/rules/calendar';
import { openVisitStates } from '@city-gas/rules/visits';
import { sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { loadVisitVariables } from '../visits/messages.ts';
import { buildRangeCondition, type Reminder } from './reminder.ts';

/** Everyone linked, or the person who booked a move-in, which has no contract yet. */
const recipientId = sql<string | null>`
  case when visits.contract_id is null then visits.user_id else links.user_id end`;

function selectTomorrowsVisits({ db, today }: OperationContext) {
  return db
    .selectFrom('visits')
    .where('date', '=', addDays(today, 1))
    .where('state', 'in', openVisitStates);
}

export const visitReminder: Reminder = {
  type: 'visitTomorrow',
  templates: {
    ko: {
      title: '내일 방문 예약이 있어요',
      body: '내일 #{type} 방문 예약이 있어요.\n일시: #{time}\n주소: #{address}\n방문 기사: #{technician}\n문의: #{centrePhone}',
    },
    en: {
      title: 'Your visit is tomorrow',
      body: 'Your visit is tomorrow: #{type}\nTime: #{time}\nAddress: #{address}\nTechnician: #{technician}\nQuestions: #{centrePhone}',
    },
  },
  selectRecipients: (context, range) =>
    selectTomorrowsVisits(context)
      .leftJoin('links', 'links.contractId', 'visits.contractId')
      .where((eb) =>
        // A move-in has no contract, and goes with the first range.
        range.firstContractId === 0
          ? eb('visits.contractId', 'is', null).or(buildRangeCondition('visits.contractId', range))
          : buildRangeCondition('visits.contractId', range),
      )
      .where(recipientId, 'is not', null)
      .select([
        recipientId.as('userId'),
        'visits.contractId',
        sql<string>`visits.id::text`.as('refId'),
        sql<string>`date::text`.as('occurrence'),
      ]),
  async loadVariables(context, refIds) {
    const visits = await selectTomorrowsVisits(context)
      .select('id')
      .where('id', 'in', refIds)
      .execute();
    const visitIds = visits.map((visit) => visit.id);
    if (visitIds.length === 0) return new Map();
    return loadVisitVariables(context.db, visitIds, openVisitStates);
  },
};
