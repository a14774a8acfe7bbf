import type { SetupStep } from '@city-gas/contract/features/overview';
import { termsKinds } from '@city-gas/rules/notices';
import { setupStepKinds } from '@city-gas/rules/overview';
import { regions } from '@city-gas/rules/regions';
import type { OperationContext } from '../../http/route-context.ts';

export async function listSetupSteps({ db, today }: OperationContext): Promise<SetupStep[]> {
  const centreCount = db.selectFrom('centres').select(({ fn }) => fn.countAll().as('count'));
  const termsKindCount = db
    .selectFrom('terms')
    .select(({ fn }) => fn.count('kind').distinct().as('count'))
    .where('effectiveOn', '<=', today);
  const isDoneByKind = await db
    .selectNoFrom((eb) => [
      eb.exists(db.selectFrom('onCallContacts').selectAll()).as('onCall'),
      eb(centreCount, '=', regions.length).as('centres'),
      eb.exists(db.selectFrom('contracts').selectAll()).as('contracts'),
      eb.exists(db.selectFrom('bills').selectAll()).as('bills'),
      eb.exists(db.selectFrom('tariffs').selectAll()).as('tariffs'),
      eb(termsKindCount, '=', termsKinds.length).as('terms'),
    ])
    .executeTakeFirstOrThrow();
  return setupStepKinds.map((kind) => ({ kind, isDone: Boolean(isDoneByKind[kind]) }));
}
