import type { ApiKey } from '@city-gas/contract/features/staff';
import type { Database } from '../../db/connection.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';

/** Lets a secret scanner recognise a leaked key. */
const TOKEN_PREFIX = 'citygas_';

export async function listApiKeys(db: Database): Promise<ApiKey[]> {
  const rows = await db
    .selectFrom('apiKeys')
    .select(['id', 'name', 'role', 'createdAt', 'revokedAt'])
    .orderBy('revokedAt', (order) => order.desc().nullsFirst())
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    revokedAt: row.revokedAt?.toISOString() ?? null,
  }));
}

export async function createApiKey(
  db: Database,
  apiKey: Pick<ApiKey, 'name' | 'role'>,
  now: Date,
): Promise<{ id: string; token: string }> {
  const token = TOKEN_PREFIX + generateToken();
  const { id } = await db
    .insertInto('apiKeys')
    .values({ ...apiKey, tokenHash: hashToken(token), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

export function revokeApiKey(db: Database, id: string, now: Date): Promise<{ id: string }> {
  return db
    .updateTable('apiKeys')
    .set((eb) => ({ revokedAt: eb.fn.coalesce('revokedAt', eb.val(now)) }))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function addApiKeyRoutes(router: Router): void {
  router.add('GET /office/api-keys', async ({ db }) => ({ items: await listApiKeys(db) }));

  router.add('POST /office/api-keys', ({ db, body, now }) => createApiKey(db, body, now));

  router.add('DELETE /office/api-keys/:id', async ({ db, params, now }) => {
    await revokeApiKey(db, params.id, now);
    return {};
  });
}
