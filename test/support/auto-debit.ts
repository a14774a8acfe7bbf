import type { Insertable } from 'kysely';
import type { DB } from '../../apps/server/src/db/schema.ts';
import { createTerms } from './notices.ts';
import type { TestServer } from './test-server.ts';

/** By default an active mandate on the Gwangju Bank account 1234567890123. */
export async function createMandate(
  server: TestServer,
  contract: { id: number },
  overrides: Partial<Insertable<DB['autoDebits']>> = {},
) {
  const termsIds = await createTerms(server);
  const { cipher, clock } = server.services;
  return server.db
    .insertInto('autoDebits')
    .values({
      contractId: contract.id,
      bank: '034',
      holderName: '홍길동',
      accountMasked: '****0123',
      accountNoEncrypted: cipher.encrypt('1234567890123'),
      birthDateEncrypted: cipher.encrypt('1954-03-15'),
      termsId: termsIds.autoDebit,
      applicantName: '홍길동',
      applicantIp: '127.0.0.1',
      state: 'active',
      requestedAt: clock.now(),
      updatedAt: clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
