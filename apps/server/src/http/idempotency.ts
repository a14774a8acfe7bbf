import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Cipher } from '../cipher.ts';
import type { Database } from '../db/connection.ts';
import type { Caller } from './authenticate.ts';
import { RequestError } from './request-error.ts';

const MAX_KEY_LENGTH = 255;

export interface ReplayableResult {
  response: unknown;
  /** The response's `Set-Cookie` header, which carries a staff session. */
  setCookie?: ReturnType<FastifyReply['getHeader']>;
}

interface StoredResult extends ReplayableResult {
  fingerprint: string;
}

export interface IdempotencyRecord {
  /** Returns the result of an earlier successful request with the same key. */
  findResult(db: Database): Promise<StoredResult | undefined>;
  /** Holds the key until `transaction` ends. Throws if another request holds it. */
  acquireLock(transaction: Database): Promise<void>;
  saveResult(transaction: Database, result: ReplayableResult, now: Date): Promise<void>;
}

/** Returns `undefined` if the request has no `Idempotency-Key` header. */
export function getIdempotencyRecord(
  request: FastifyRequest,
  caller: Caller,
  cipher: Cipher,
): IdempotencyRecord | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return undefined;
  if (key.length === 0 || key.length > MAX_KEY_LENGTH) {
    throw new RequestError('invalidRequest', {
      detail: `Idempotency-Key must have 1 to ${MAX_KEY_LENGTH} characters.`,
    });
  }
  const keyHash = hash(
    'sha256',
    `${caller.userId ?? caller.actor?.id ?? 'anonymous'} ${key}`,
    'buffer',
  );
  // A binary body is an unread stream here, so its length represents it.
  const content = request.routeOptions.schema?.body
    ? request.body
    : request.headers['content-length'];
  const fingerprint = hash('sha256', JSON.stringify([request.method, request.url, content]));

  return {
    async findResult(db) {
      const row = await db
        .selectFrom('idempotencyKeys')
        .select('resultEncrypted')
        .where('keyHash', '=', keyHash)
        .executeTakeFirst();
      if (!row) return undefined;
      const result = JSON.parse(cipher.decrypt(row.resultEncrypted)) as StoredResult;
      if (result.fingerprint !== fingerprint) throw new RequestError('idempotencyKeyReused');
      return result;
    },
    async acquireLock(transaction) {
      const { isAcquired } = await transaction
        .selectNoFrom(
          sql<boolean>`pg_try_advisory_xact_lock(${keyHash.readBigInt64BE()})`.as('isAcquired'),
        )
        .executeTakeFirstOrThrow();
      if (!isAcquired) throw new RequestError('requestInProgress');
    },
    async saveResult(transaction, result, now) {
      const resultEncrypted = cipher.encrypt(JSON.stringify({ fingerprint, ...result }));
      await transaction
        .insertInto('idempotencyKeys')
        .values({ keyHash, resultEncrypted, createdAt: now })
        .execute();
    },
  };
}
