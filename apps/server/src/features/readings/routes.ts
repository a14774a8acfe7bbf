import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { openFile } from '../files/open-file.ts';
import { loadMeterFacts } from './meter-facts.ts';
import { getReadingRow, selectReadings, serializeReading } from './queries.ts';
import { submitReading } from './submit-reading.ts';

export function addReadingRoutes(router: Router): void {
  router.add('GET /customers/:no/meter', async (context) => {
    const { submissionWindow, ...facts } = await loadMeterFacts(context, context.contract.id);
    return { ...facts, refusal: submissionWindow.ok ? null : submissionWindow.reason };
  });

  router.add('GET /customers/:no/readings', async ({ db, contract, query }) => {
    const page = await fetchPage(
      selectReadings(db).where('contractId', '=', contract.id),
      { columns: ['readings.windowStart'], direction: 'desc' },
      query,
    );
    return { ...page, items: page.items.map(serializeReading) };
  });

  router.add('POST /customers/:no/readings', submitReading);

  router.add('GET /customers/:no/readings/:id/photo', async (context) => {
    const { contractId, photoId } = await getReadingRow(context.db, context.params.id);
    if (contractId !== context.contract.id || !photoId) throw createNotFoundError();
    return openFile(context, photoId);
  });
}
