import { sign, unsign } from '@fastify/cookie';
import type { GatewayOrder } from '../../src/ports/payment-gateway.ts';

// The checkout URL carries the whole order under an HMAC, so any server can render the page.

export function createOrderToken(order: GatewayOrder, secret: string): string {
  return sign(Buffer.from(JSON.stringify(order)).toString('base64url'), secret);
}

/** Returns `undefined` unless `token` was signed with `secret`. */
export function parseOrderToken(token: string, secret: string): GatewayOrder | undefined {
  const result = unsign(token, secret);
  if (!result.valid) return undefined;
  return JSON.parse(Buffer.from(result.value, 'base64url').toString()) as GatewayOrder;
}
