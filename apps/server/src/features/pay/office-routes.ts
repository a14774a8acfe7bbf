import type { PaymentIncident } from '@city-gas/contract/features/pay';
import { incidentTransitions } from '@city-gas/rules/pay';
import { checkDecision } from '@city-gas/rules/state-machine';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, enforceVerdict } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

function selectIncidents(db: Database) {
  return db
    .selectFrom('paymentIncidents as incidents')
    .leftJoin('payments', 'payments.id', 'incidents.paymentId')
    .leftJoin('contracts', 'contracts.id', 'payments.contractId')
    .selectAll('incidents')
    .select(['contracts.customerNo', 'payments.contractId', 'payments.receiptNo']);
}

type IncidentRow = InferResult<ReturnType<typeof selectIncidents>>[number];

function convertIncidentRow(row: IncidentRow): PaymentIncident {
  return {
    ...row,
    contractId: row.contractId?.toString() ?? null,
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}

async function getIncident(db: Database, id: string): Promise<PaymentIncident> {
  const row = await selectIncidents(db)
    .where('incidents.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return convertIncidentRow(row);
}

export function addPayOfficeRoutes(router: Router): void {
  router.add('GET /office/payment-incidents', async ({ db, query }) => {
    let incidents = selectIncidents(db);
    if (query.state) incidents = incidents.where('incidents.state', '=', query.state);
    const page = await fetchPage(
      incidents,
      { columns: ['incidents.createdAt', 'incidents.id'], direction: 'desc' },
      query,
    );
    return { ...page, items: page.items.map(convertIncidentRow) };
  });

  router.add('GET /office/payment-incidents/:id', ({ db, params }) => getIncident(db, params.id));

  router.add('PATCH /office/payment-incidents/:id', async ({ db, now, params, body }) => {
    const incident = await db
      .selectFrom('paymentIncidents')
      .select(['state', 'version'])
      .where('id', '=', params.id)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceVerdict(checkDecision(incidentTransitions, incident, body));
    await db
      .updateTable('paymentIncidents')
      .set({ state: body.state, note: body.note, version: incident.version + 1, resolvedAt: now })
      .where('id', '=', params.id)
      .execute();
    return getIncident(db, params.id);
  });
}
