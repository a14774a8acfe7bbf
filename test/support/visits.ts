import type { RequestOf } from '@city-gas/contract/types';
import type { Insertable } from 'kysely';
import type { DB } from '../../apps/server/src/db/schema.ts';
import { createOfficeClient } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** A Thursday, two days after `TODAY`. */
export const VISIT_DATE = '2026-06-18';

export const safetyCheckBooking = {
  type: 'safetyCheck',
  date: VISIT_DATE,
  slot: 'am',
  address: '광주 서구 온누리로 12, 101동 1203호',
} as const;

export const moveInBooking = { ...safetyCheckBooking, type: 'moveIn', region: 'gwangju' } as const;

/** By default Gwangju's centre, which is closed on Sundays. */
export async function createCentre(
  server: Pick<TestServer, 'db'>,
  overrides: Partial<Insertable<DB['centres']>> = {},
) {
  await server.db
    .insertInto('centres')
    .values({
      region: 'gwangju',
      name: '광주 고객센터',
      phone: '0620001001',
      hours: '월~토 09:00~18:00',
      amCapacity: 10,
      pmCapacity: 10,
      closedWeekdays: [0],
      ...overrides,
    })
    .execute();
}

/** Inserts a visit with no rule checked and no message sent. By default a requested safety check. */
export function createVisit(server: TestServer, overrides: Partial<Insertable<DB['visits']>>) {
  return server.db
    .insertInto('visits')
    .values({
      ...safetyCheckBooking,
      region: 'gwangju',
      createdAt: server.standIns.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sends a dispatcher's decision through the office API. */
export async function decideVisit(
  server: TestServer,
  { id }: { id: string },
  body: RequestOf<'PATCH /office/visits/:id'>['body'],
) {
  const office = await createOfficeClient(server, 'dispatch');
  return office('PATCH /office/visits/:id', { params: { id }, body });
}

/** Confirms and completes a requested move-out, or a move-in to the number 0012345678. */
export async function completeMoveVisit(server: TestServer, visit: { id: string }) {
  const { version } = await decideVisit(server, visit, { state: 'confirmed', version: 1 });
  const handover = { handoverReading: 1339, customerNo: '0012345678', payerName: '홍길동' };
  await decideVisit(server, visit, { state: 'done', version, ...handover });
}
