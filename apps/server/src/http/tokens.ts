import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { RequestError } from './request-error.ts';

/** Generates a 256-bit secret. Only its hash is stored. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  // The `buffer` encoding allocates outside Node's buffer pool, which costs more than the hash.
  return Buffer.from(hash('sha256', token), 'hex');
}

export function getBearerTokenHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new RequestError('unauthenticated');
  return hashToken(token);
}
