import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { decideMandate } from './decide.ts';
import { listMissingResults } from './missing-results.ts';
import { selectMandates, serializeMandate } from './queries.ts';

export function addAutoDebitOfficeRoutes(router: Router): void {
  router.add('GET /office/auto-debits', async ({ db, query }) => {
    let mandates = selectMandates(db);
    if (query.state) mandates = mandates.where('state', '=', query.state);
    if (query.customerNo) mandates = mandates.where('customerNo', '=', query.customerNo);
    const direction = query.state === 'applied' ? 'asc' : 'desc';
    const page = await fetchPage(
      mandates,
      { columns: ['requestedAt', 'autoDebits.id'], direction },
      query,
    );
    return { ...page, items: page.items.map(serializeMandate) };
  });

  router.add('GET /office/auto-debits/missing-results', listMissingResults);

  router.add('GET /office/auto-debits/:id', async ({ services, db, params }) => {
    const { accountNoEncrypted, birthDateEncrypted, ...mandate } = await selectMandates(db)
      .innerJoin('terms', 'terms.id', 'autoDebits.termsId')
      .select(['accountNoEncrypted', 'birthDateEncrypted', 'applicantName', 'applicantIp'])
      .select('terms.version as termsVersion')
      .where('autoDebits.id', '=', params.id)
      .executeTakeFirstOrThrow(createNotFoundError);
    return {
      ...serializeMandate(mandate),
      accountNo: services.cipher.decrypt(accountNoEncrypted),
      birthDate: services.cipher.decrypt(birthDateEncrypted),
    };
  });

  router.add('PATCH /office/auto-debits/:id', async (context) => {
    await decideMandate(context);
    const mandate = await selectMandates(context.db)
      .where('autoDebits.id', '=', context.params.id)
      .executeTakeFirstOrThrow();
    return serializeMandate(mandate);
  });
}
