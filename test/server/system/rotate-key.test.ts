import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createCipher } from '../../../apps/server/src/cipher.ts';
import { rotateEncryptionKey } from '../../../apps/server/src/features/system/rotate-key.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const oldKey = randomBytes(32);
const newKey = randomBytes(32);
const plaintexts = Array.from({ length: 1200 }, (_, index) => `account ${index}`);

/** A table that the rotation cannot know of, except by its column's name. */
async function storeUnderOldKey({ db }: TestServer) {
  const values = plaintexts.map((plaintext) => createCipher([oldKey]).encrypt(plaintext));
  await sql`create table secrets (id serial, account_no_encrypted bytea)`.execute(db);
  await sql`insert into secrets (account_no_encrypted) select unnest(${values}::bytea[])`.execute(
    db,
  );
}

test('after a rotation, the new key alone decrypts every value', async ({ server }) => {
  await storeUnderOldKey(server);

  await rotateEncryptionKey(server.db, createCipher([newKey, oldKey]));

  const { rows } = await sql<{ value: Buffer }>`
    select account_no_encrypted as value from secrets order by id`.execute(server.db);
  expect(rows.map(({ value }) => createCipher([newKey]).decrypt(value))).toEqual(plaintexts);
});

test('a second rotation finds nothing to do', async ({ server }) => {
  await storeUnderOldKey(server);
  const rotateKey = () => rotateEncryptionKey(server.db, createCipher([newKey, oldKey]));

  expect(await rotateKey()).toMatchObject({ 'secrets.account_no_encrypted': 1200 });
  expect(await rotateKey()).toMatchObject({ 'secrets.account_no_encrypted': 0 });
});

test('a rotation without the old key fails', async ({ server }) => {
  await storeUnderOldKey(server);

  await expect(rotateEncryptionKey(server.db, createCipher([newKey]))).rejects.toThrow(
    'does not contain the key',
  );
});
