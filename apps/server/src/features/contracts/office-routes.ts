import type { ScheduleChange } from '@city-gas/contract/features/contracts';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

const contractColumns = [
  sql<string>`id::text`.as('id'),
  'customerNo',
  'payerName',
  'address',
  'region',
  'startsOn',
  'endsOn',
  'meterNo',
  'readingStartDay',
  'readingEndDay',
  'inspectionDueOn',
] as const;

function buildScheduleUpdate(db: Database, { readingSchedule, inspectionDueOn }: ScheduleChange) {
  if (readingSchedule === undefined && inspectionDueOn === undefined) {
    throw new RequestError('scheduleChangeEmpty');
  }
  // Kysely omits a column whose value is `undefined`, and `&&` keeps `undefined` apart from `null`.
  return db.updateTable('contracts').set({
    readingStartDay: readingSchedule && readingSchedule.startDay,
    readingEndDay: readingSchedule && readingSchedule.endDay,
    inspectionDueOn,
  });
}

export function addContractOfficeRoutes(router: Router): void {
  router.add('GET /office/contracts', ({ db, query }) => {
    let contracts = db.selectFrom('contracts').select(contractColumns);
    if (query.customerNoPrefix) {
      contracts = contracts.where('customerNo', '^@', query.customerNoPrefix);
    }
    return fetchPage(contracts, { columns: ['customerNo', 'startsOn'], direction: 'asc' }, query);
  });

  router.add('PATCH /office/contracts/:id', ({ db, params, body }) =>
    buildScheduleUpdate(db, body)
      .where('id', '=', params.id)
      .returning(contractColumns)
      .executeTakeFirstOrThrow(createNotFoundError),
  );

  router.add('PATCH /office/regions/:region/contracts', async ({ db, today, params, body }) => {
    const { numUpdatedRows } = await buildScheduleUpdate(db, body)
      .where('region', '=', params.region)
      .where((row) => row('endsOn', 'is', null).or('endsOn', '>=', today))
      .where(sql`strpos(address, ${body.addressContains ?? ''})`, '>', 0)
      .executeTakeFirstOrThrow();
    return { contractCount: Number(numUpdatedRows) };
  });
}
