import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import { appendAuditEntry, type AuditEvent } from './audit.ts';
import { getProblem } from './error-handler.ts';

const attributions = new WeakMap<FastifyRequest, Pick<AuditEvent, 'actor' | 'ip'>>();

/** From this call on, a refusal of `request` is written to the audit log under `actor`. */
export function attributeRequest(request: FastifyRequest, actor: AuditEvent['actor']): void {
  // A socket that has already closed has no address.
  attributions.set(request, { actor, ip: request.ip ?? '' });
}

/** A request with no actor is not logged, so that an anonymous caller cannot fill the log. */
export function registerRefusalAudit(app: FastifyInstance, { db, clock }: Services): void {
  app.addHook('onError', async (request, _reply, error) => {
    const attribution = attributions.get(request);
    if (!attribution) return;
    await appendAuditEntry(db, {
      ...attribution,
      now: clock.now(),
      action: `${request.method} ${request.routeOptions.url}`,
      target: request.url,
      data: [request.params, request.query],
      refusalCode: getProblem(error).code,
    }).catch((auditError: unknown) =>
      request.log.error({ err: auditError }, 'Failed to audit a refusal'),
    );
  });
}
