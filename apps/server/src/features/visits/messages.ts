import type { Visit } from '@city-gas/contract/features/visits';
import { formatPhone } from '@city-gas/rules/format';
import type { Language } from '@city-gas/rules/languages';
import type { MessageType } from '@city-gas/rules/reminders';
import {
  formatVisitTime,
  openVisitStates,
  type VisitState,
  visitTypeNames,
} from '@city-gas/rules/visits';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { enqueueMessage, listHouseholdRecipients } from '../outbox/enqueue.ts';
import type { GetVariables, MessageDefinition } from '../outbox/message-definition.ts';
import { getTechnician, type VisitRow } from './queries.ts';

async function listRecipients(db: Database, { contractId, userId }: VisitRow) {
  if (contractId !== null) return listHouseholdRecipients(db, contractId);
  return userId ? [{ userId, contractId }] : [];
}

/** Tells everyone linked to the visit's contract, or the person who booked a move-in. */
export async function announceVisit(
  { db, now }: OperationContext,
  visit: VisitRow,
  type: MessageType,
): Promise<void> {
  const message = { type, refId: visit.id, occurrence: String(visit.version), now };
  await enqueueMessage(db, await listRecipients(db, visit), message);
}

export function formatTechnician(technician: Visit['technician'], language: Language): string {
  if (!technician) return { ko: '배정 예정', en: 'to be assigned' }[language];
  const { name, staffNo } = technician;
  return { ko: `${name} (사번 ${staffNo})`, en: `${name} (staff no. ${staffNo})` }[language];
}

/** Visits that are no longer in one of `states` are omitted, which skips their messages. */
export async function loadVisitVariables(
  db: Database,
  visitIds: string[],
  states: readonly VisitState[],
): Promise<Map<string, GetVariables>> {
  const visits = await db
    .selectFrom('visits')
    .innerJoin('centres', 'centres.region', 'visits.region')
    .selectAll('visits')
    .select('centres.phone as centrePhone')
    .where('id', 'in', visitIds)
    .where('state', 'in', states)
    .execute();
  return new Map(
    visits.map((visit) => [
      visit.id,
      (language) => ({
        type: visitTypeNames[visit.type][language],
        time: formatVisitTime(visit, language),
        address: visit.address,
        technician: formatTechnician(getTechnician(visit), language),
        centrePhone: formatPhone(visit.centrePhone),
      }),
    ]),
  );
}

export const visitMessages: MessageDefinition[] = [
  {
    type: 'visitBooked',
    templates: {
      ko: {
        title: '방문 예약이 접수됐어요',
        body: '#{type} 방문이 #{time}에 예약됐어요. 주소: #{address}. 모르는 예약이면 #{centrePhone}번으로 알려 주세요.',
      },
      en: {
        title: 'Visit booked',
        body: "#{type} booked for #{time}, at #{address}. If you don't recognise this booking, call #{centrePhone}.",
      },
    },
    loadVariables: ({ db }, visitIds) => loadVisitVariables(db, visitIds, openVisitStates),
  },
  {
    type: 'visitChanged',
    templates: {
      ko: {
        title: '방문 일정이 바뀌었어요',
        body: '#{type} 방문 일정이 바뀌었어요. 새 일정: #{time}. 문의: #{centrePhone}',
      },
      en: { title: 'Visit changed', body: '#{type} changed to #{time}. Questions: #{centrePhone}' },
    },
    loadVariables: ({ db }, visitIds) => loadVisitVariables(db, visitIds, openVisitStates),
  },
  {
    type: 'visitConfirmed',
    templates: {
      ko: {
        title: '방문이 확정됐어요',
        body: '#{time} #{type} 방문이 확정됐어요. 방문 기사: #{technician}. 문을 열기 전에 사원증을 확인해 주세요.',
      },
      en: {
        title: 'Visit confirmed',
        body: '#{type} confirmed for #{time}. Technician: #{technician}. Check their staff card before you open the door.',
      },
    },
    loadVariables: ({ db }, visitIds) => loadVisitVariables(db, visitIds, ['confirmed']),
  },
  {
    type: 'visitCancelled',
    templates: {
      ko: {
        title: '방문 예약이 취소됐어요',
        body: '#{time} #{type} 방문이 취소됐어요. 문의: #{centrePhone}',
      },
      en: {
        title: 'Visit cancelled',
        body: '#{type} on #{time} was cancelled. Questions: #{centrePhone}',
      },
    },
    loadVariables: ({ db }, visitIds) => loadVisitVariables(db, visitIds, ['cancelled']),
  },
];
