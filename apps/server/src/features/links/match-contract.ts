import { normalizeName } from '@city-gas/rules/identifiers';
import { consumeRateLimits, releaseRateLimits } from '../../http/rate-limit.ts';
import { RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';

const MISMATCHES_PER_NUMBER_PER_HOUR = 20;

/** Finds the latest contract with the given number and payer name. Only mismatches are rate-limited. */
export async function matchContract({
  services,
  db,
  now,
  userId,
  body,
}: RouteContext<'POST /links'>) {
  const limits = [
    {
      key: `link:user:${userId}`,
      maxAttempts: services.settings.limits.linkAttemptsPerHour,
      windowSeconds: 3600,
    },
    {
      key: `link:number:${body.customerNo}`,
      maxAttempts: MISMATCHES_PER_NUMBER_PER_HOUR,
      windowSeconds: 3600,
    },
  ];
  await consumeRateLimits(db, limits, now);
  const contracts = await db
    .selectFrom('contracts')
    .select(['id', 'customerNo', 'payerName'])
    .where('customerNo', '=', body.customerNo)
    .orderBy('startsOn', 'desc')
    .execute();
  const contract = contracts.find(
    ({ payerName }) => normalizeName(payerName) === normalizeName(body.payerName),
  );
  if (!contract) throw new RequestError('linkMismatch', { field: 'payerName' });
  await releaseRateLimits(db, limits);

  const block = await db
    .selectFrom('linkReports')
    .select('id')
    .where('reportedUserId', '=', userId)
    .where('contractId', '=', contract.id)
    .where('state', '=', 'removed')
    .executeTakeFirst();
  if (block) throw new RequestError('linkBlocked');
  return contract;
}
