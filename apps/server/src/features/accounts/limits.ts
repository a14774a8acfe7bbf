import { CODE_RESEND_SECONDS, normalizeLoginId } from '@city-gas/rules/accounts';
import { getClientNetwork } from '../../http/client-network.ts';
import type { RateLimit } from '../../http/rate-limit.ts';

const QUARTER_HOUR = 900;
const HOUR = 3_600;
const DAY = 86_400;

// A mobile carrier puts many customers behind one address, so the limits per address are generous.
// They come first, so that a blocked address cannot use up the limits of an ID or a phone.

export function getSignInFailureLimits(loginId: string, ip: string): RateLimit[] {
  const subject = normalizeLoginId(loginId);
  return [
    { key: `sign-in:ip:${getClientNetwork(ip)}`, maxAttempts: 300, windowSeconds: QUARTER_HOUR },
    { key: `sign-in:id:${subject}`, maxAttempts: 10, windowSeconds: QUARTER_HOUR },
    { key: `sign-in:id-daily:${subject}`, maxAttempts: 100, windowSeconds: DAY },
  ];
}

export function getPasswordFailureLimits(userId: string): RateLimit[] {
  return [{ key: `password:user:${userId}`, maxAttempts: 10, windowSeconds: HOUR }];
}

export function getCodeLimits(phone: string, ip: string, codesPerDay: number): RateLimit[] {
  return [
    { key: `code:ip:${getClientNetwork(ip)}`, maxAttempts: 300, windowSeconds: HOUR },
    { key: `code:resend:${phone}`, maxAttempts: 1, windowSeconds: CODE_RESEND_SECONDS },
    { key: `code:phone:${phone}`, maxAttempts: 10, windowSeconds: DAY },
    { key: 'code:total', maxAttempts: codesPerDay, windowSeconds: DAY },
  ];
}

export function getAccountLookupLimits(phone: string): RateLimit[] {
  return [{ key: `account-lookup:phone:${phone}`, maxAttempts: 10, windowSeconds: HOUR }];
}
