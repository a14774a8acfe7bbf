import type { OperationContext } from '../../apps/server/src/http/route-context.ts';

export async function loadSampleOnCallList({ db }: OperationContext): Promise<void> {
  await db
    .insertInto('onCallContacts')
    .values([
      { position: 1, name: '강민수', phone: '01000009001', language: 'ko' },
      { position: 2, name: '오세진', phone: '01000009002', language: 'ko' },
    ])
    .execute();
}
