import { visitSlots } from '@city-gas/rules/visits';
import { findRegionOfAddress } from '@city-gas/rules/visits-address';
import {
  checkSlotFree,
  checkVisitChangeable,
  checkVisitDate,
  isDayClosed,
  listBookableDates,
} from '@city-gas/rules/visits-schedule';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { getCentre } from '../centres/queries.ts';
import { bookContractVisit, bookMoveIn, consumeBookingQuota } from './book.ts';
import { createCalendarFile } from './calendar-file.ts';
import { listDays } from './capacity.ts';
import { cancelVisit, rescheduleVisit } from './change.ts';
import { getVisit, listVisits, lockVisibleVisit } from './queries.ts';

export function addVisitRoutes(router: Router): void {
  router.add('GET /centres/:region/days', async (context) => {
    const { db, now, today, params } = context;
    const days = await listDays(context, params.region, listBookableDates(today));
    const items = days.map((day) => ({
      date: day.date,
      isClosed: isDayClosed(day.capacity),
      freeSlots: visitSlots.filter((slot) => checkSlotFree(day, slot).ok),
      isChangeable: checkVisitChangeable({ date: day.date, state: 'requested' }, now).ok,
    }));
    return { items, centre: await getCentre(db, params.region) };
  });

  router.add('GET /visits', async (context) => ({ items: await listVisits(context) }));

  router.add('GET /visits/:id', (context) => getVisit(context, context.params.id));

  router.add('GET /visits/:id/calendar', async (context) => {
    const visit = await getVisit(context, context.params.id);
    if (visit.state !== 'confirmed') throw new RequestError('visitNotConfirmed');
    return createCalendarFile(context, visit, context.query.language);
  });

  router.add('POST /customers/:no/visits', async (context) => {
    const { contract, body } = context;
    if (body.type !== 'moveIn') {
      return getVisit(context, await bookContractVisit(context, contract, body));
    }
    // A move-in opens a contract of its own, so the linked one gives only a default area.
    const region = findRegionOfAddress(body.address) ?? contract.region;
    return getVisit(context, await bookMoveIn(context, { ...body, region }));
  });

  router.add('POST /visits', async (context) =>
    getVisit(context, await bookMoveIn(context, context.body)),
  );

  router.add('PATCH /visits/:id', async (context) => {
    const { now, today, params, body } = context;
    const visit = await lockVisibleVisit(context, params.id);
    enforceVerdict(checkVisitChangeable(visit, now));
    enforceVerdict(checkVisitDate(body.date, today), 'date');
    await rescheduleVisit(context, visit, body);
    await consumeBookingQuota(context);
    return getVisit(context, visit.id);
  });

  router.add('POST /visits/:id/cancel', async (context) => {
    const visit = await lockVisibleVisit(context, context.params.id);
    enforceVerdict(checkVisitChangeable(visit, context.now));
    await cancelVisit(context, visit);
    return getVisit(context, visit.id);
  });
}
