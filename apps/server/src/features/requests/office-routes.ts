import { isRequestOpen } from '@city-gas/rules/requests';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { decideRequest } from './decide-request.ts';
import {
  getOfficeRequestDetail,
  openAttachment,
  selectRequests,
  serializeRequest,
} from './queries.ts';

export function addRequestOfficeRoutes(router: Router): void {
  router.add('GET /office/requests', async ({ db, query }) => {
    let requests = selectRequests(db);
    if (query.state) requests = requests.where('requests.state', '=', query.state);
    if (query.customerNo) requests = requests.where('customerNo', '=', query.customerNo);
    const direction = query.state && isRequestOpen(query.state) ? 'asc' : 'desc';
    const page = await fetchPage(
      requests,
      { columns: ['requests.createdAt', 'requests.id'], direction },
      query,
    );
    return { ...page, items: page.items.map(serializeRequest) };
  });

  router.add('GET /office/requests/:id', (context) =>
    getOfficeRequestDetail(context, context.params.id),
  );

  // The customer number is in the path so that the audit log records whose file was seen.
  router.add('GET /office/customers/:no/requests/:id/attachments/:fileId', async (context) => {
    const { no, id, fileId } = context.params;
    const request = await selectRequests(context.db)
      .where('requests.id', '=', id)
      .where('customerNo', '=', no)
      .executeTakeFirstOrThrow(createNotFoundError);
    return openAttachment(context, request, fileId);
  });

  router.add('PATCH /office/requests/:id', decideRequest);
}
