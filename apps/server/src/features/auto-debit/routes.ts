import type { AutoDebit } from '@city-gas/contract/features/auto-debit';
import { canCancelAutoDebit } from '@city-gas/rules/auto-debit';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { maskName } from '@city-gas/rules/format';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { createApplication } from './apply.ts';
import { endMandate } from './end-mandate.ts';
import { selectMandates, serializeMandate } from './queries.ts';

function selectLatestMandate({ db, contract }: { db: Database; contract: { id: number } }) {
  return selectMandates(db)
    .where('contractId', '=', contract.id)
    .orderBy('requestedAt', 'desc')
    .limit(1);
}

/** The whole household sees the mandate, so the holder's name is masked too. */
function maskMandate(row: InferResult<ReturnType<typeof selectMandates>>[number]): AutoDebit {
  return { ...serializeMandate(row), holderName: maskName(row.holderName) };
}

export function addAutoDebitRoutes(router: Router): void {
  router.add('GET /customers/:no/auto-debit', async (context) => {
    const row = await selectLatestMandate(context).executeTakeFirst();
    return {
      mandate: row ? maskMandate(row) : null,
      hasContractEnded: hasContractEnded(context.contract, context.today),
    };
  });

  router.add('POST /customers/:no/auto-debit', async (context) => {
    await createApplication(context);
    return maskMandate(await selectLatestMandate(context).executeTakeFirstOrThrow());
  });

  router.add('DELETE /customers/:no/auto-debit', async (context) => {
    const mandate = await selectLatestMandate(context).forUpdate('autoDebits').executeTakeFirst();
    if (!mandate || !canCancelAutoDebit(mandate.state))
      throw new RequestError('autoDebitNotActive');
    await endMandate(context, context.contract.id);
    return maskMandate(await selectLatestMandate(context).executeTakeFirstOrThrow());
  });
}
