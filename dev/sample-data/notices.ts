import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import { termsKinds } from '@city-gas/rules/notices';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { sampleNotices } from './notice-texts.ts';
import { sampleTerms } from './terms-texts.ts';

export async function loadSampleNotices({ db, today }: OperationContext): Promise<void> {
  const notices = sampleNotices.map((notice, index) => ({
    ...notice,
    publishedAt: getSeoulInstant(addDays(today, -2 - index * 17), '09:00'),
  }));
  await db.insertInto('notices').values(notices).execute();
}

export async function loadSampleTerms({ db, today }: OperationContext): Promise<void> {
  const effectiveOn = addDays(today, -365);
  const terms = termsKinds.map((kind, index) => ({
    ...sampleTerms[kind],
    kind,
    version: 1,
    effectiveOn,
    publishedAt: getSeoulInstant(addDays(effectiveOn, -index)),
  }));
  await db.insertInto('terms').values(terms).execute();
}
