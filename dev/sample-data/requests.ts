import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { selectPayerLink } from './customers.ts';
import { sampleHouseholds } from './households.ts';

/** An instalment pledge that staff have answered, and whose author has not seen the answer. */
export async function loadSampleRequest(context: OperationContext): Promise<void> {
  const { db, now, today } = context;
  const author = await selectPayerLink(context, sampleHouseholds.request).executeTakeFirstOrThrow();
  await db
    .insertInto('requests')
    .values({
      ...author,
      kind: 'instalment',
      body: '난방비가 많이 나와 석 달에 나누어 내고 싶습니다.',
      amountKrw: 150_000,
      instalmentCount: 3,
      paymentDay: 25,
      state: 'done',
      reply: '신청하신 대로 3회 분할납부를 승인했습니다. 매달 25일까지 납부해 주세요.',
      hasUnseenUpdate: true,
      createdAt: getSeoulInstant(addDays(today, -3), '14:10'),
      updatedAt: now,
    })
    .execute();
}
