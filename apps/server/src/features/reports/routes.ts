import { checkDiggingDate } from '@city-gas/rules/reports';
import { getClientNetwork } from '../../http/client-network.ts';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';
import { pageNextContact } from './paging.ts';

const REPORTS_PER_PHONE_PER_HOUR = 5;
/** Higher, because mobile carriers put many customers behind one IP address. */
const REPORTS_PER_IP_PER_HOUR = 20;

async function limitReports(context: RouteContext<'POST /reports'>): Promise<void> {
  const { services, db, now, request, body } = context;
  const limits = [
    {
      key: `report:${body.kind}:ip:${getClientNetwork(request.ip)}`,
      maxAttempts: REPORTS_PER_IP_PER_HOUR,
    },
    {
      key: `report:${body.kind}:phone:${body.contactPhone}`,
      maxAttempts: REPORTS_PER_PHONE_PER_HOUR,
    },
  ].map((limit) => ({ ...limit, windowSeconds: 3600 }));
  try {
    await consumeRateLimits(db, limits, now);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    const { emergencyPhone } = services.settings.supplier;
    throw new RequestError('reportLimitReached', {
      values: { ...error.problem.values, emergencyPhone },
    });
  }
}

export function addReportRoutes(router: Router): void {
  router.add('POST /reports', {
    prepare: limitReports,
    async handle(context) {
      const { db, now, today, body } = context;
      const isGasSmell = body.kind === 'gasSmell';
      const startsOn =
        isGasSmell || !body.startsOn
          ? null
          : enforceVerdict(checkDiggingDate(body.startsOn, today), 'startsOn');
      const report = await db
        .insertInto('reports')
        .values({ ...body, startsOn, createdAt: now, nextPageAt: isGasSmell ? now : null })
        .returning(['id', 'kind', 'state', 'pageCount'])
        .executeTakeFirstOrThrow();
      if (isGasSmell) await pageNextContact(context, report);
      return { ...report, createdAt: now.toISOString() };
    },
  });
}
