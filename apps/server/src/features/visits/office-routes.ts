import type { VisitDecision } from '@city-gas/contract/features/visits';
import { checkDecision } from '@city-gas/rules/state-machine';
import { visitTransitions } from '@city-gas/rules/visits';
import {
  checkVisitDate,
  isSlotOverbooked,
  listBookableDates,
} from '@city-gas/rules/visits-schedule';
import { createNotFoundError, enforceVerdict } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';
import { listDays, setDayCapacity } from './capacity.ts';
import { cancelVisit, confirmVisit, rescheduleVisit } from './change.ts';
import { completeVisit } from './complete.ts';
import {
  getOfficeVisit,
  listOfficeVisits,
  listOpenVisitsOfDay,
  listRecentTechnicians,
} from './office-queries.ts';
import type { VisitRow } from './queries.ts';

async function applyDecision(
  context: OperationContext,
  visit: VisitRow,
  decision: VisitDecision,
): Promise<void> {
  switch (decision.state) {
    case 'confirmed':
      return confirmVisit(context, visit, decision.technician);
    case 'changed':
      // Unlike a customer, a dispatcher can also move a visit to today.
      if (decision.date !== context.today) {
        enforceVerdict(checkVisitDate(decision.date, context.today), 'date');
      }
      return rescheduleVisit(context, visit, decision);
    case 'cancelled':
      return cancelVisit(context, visit, decision.reason);
    case 'done':
      return completeVisit(context, visit, decision);
  }
}

export function addVisitOfficeRoutes(router: Router): void {
  router.add('GET /office/visits', listOfficeVisits);

  router.add('GET /office/visits/:id', (context) => getOfficeVisit(context, context.params.id));

  router.add('PATCH /office/visits/:id', async (context) => {
    const { db, params, body } = context;
    const visit = await db
      .selectFrom('visits')
      .selectAll()
      .where('id', '=', params.id)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceVerdict(checkDecision(visitTransitions, visit, body));
    await applyDecision(context, visit, body);
    return getOfficeVisit(context, visit.id);
  });

  router.add('GET /office/centres/:region/technicians', async (context) => ({
    items: await listRecentTechnicians(context, context.params.region),
  }));

  router.add('GET /office/centres/:region/days', async (context) => {
    const firstDate = context.query.from ?? context.today;
    const dates = [firstDate, ...listBookableDates(firstDate)];
    return { items: await listDays(context, context.params.region, dates) };
  });

  router.add('GET /office/centres/:region/days/:date/visits', async (context) => ({
    items: await listOpenVisitsOfDay(context, context.params),
  }));

  router.add('PUT /office/centres/:region/days/:date', async (context) => {
    const { params, body } = context;
    const day = await setDayCapacity(context, params, body.capacity);
    const visits = await listOpenVisitsOfDay(context, params);
    const affectedVisits = visits.filter(({ slot }) => isSlotOverbooked(day, slot));
    return { day, affectedVisits };
  });
}
