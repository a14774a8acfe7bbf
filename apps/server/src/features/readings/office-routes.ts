import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, enforceVerdict } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { openFile } from '../files/open-file.ts';
import { decideReading, decideReadings } from './decide-readings.ts';
import { getReadingRow, selectReadings, serializeOfficeReading } from './queries.ts';

export function addReadingOfficeRoutes(router: Router): void {
  router.add('GET /office/readings', async ({ db, query }) => {
    let readings = selectReadings(db);
    if (query.state) readings = readings.where('readings.state', '=', query.state);
    if (query.customerNo) readings = readings.where('customerNo', '=', query.customerNo);
    const direction = query.state === 'submitted' ? 'asc' : 'desc';
    const page = await fetchPage(
      readings,
      { columns: ['readings.submittedAt', 'readings.id'], direction },
      query,
    );
    return { ...page, items: page.items.map(serializeOfficeReading) };
  });

  router.add('GET /office/readings/:id', async ({ db, params }) =>
    serializeOfficeReading(await getReadingRow(db, params.id)),
  );

  // The customer number is in the path so that the audit log records whose photo was seen.
  router.add('GET /office/customers/:no/readings/:id/photo', async (context) => {
    const { customerNo, photoId } = await getReadingRow(context.db, context.params.id);
    if (customerNo !== context.params.no || !photoId) throw createNotFoundError();
    return openFile(context, photoId);
  });

  router.add('PATCH /office/readings/:id', async (context) =>
    enforceVerdict(await decideReading(context, context.params.id, context.body)),
  );

  router.add('PATCH /office/readings', decideReadings);
}
