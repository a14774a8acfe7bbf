import type { StaffSession } from '@city-gas/contract/features/staff';
import { addMinutes } from '@city-gas/rules/calendar';
import type { Database } from '../../db/connection.ts';
import { appendAuditEntry } from '../../http/audit.ts';
import { STAFF_SESSION_COOKIE } from '../../http/authenticate.ts';
import type { HttpContext } from '../../http/route-context.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';

/** A 12-hour shift at the safety desk, and its handover. */
const SESSION_HOURS = 13;

/** With no `maxAge`, the browser discards the cookie when it closes. */
function setSessionCookie({ services, reply }: HttpContext, token: string, maxAge?: number): void {
  const cookie = reply.server.serializeCookie(STAFF_SESSION_COOKIE, token, {
    path: '/office',
    httpOnly: true,
    sameSite: 'strict',
    secure: services.settings.consoleOrigin.startsWith('https:'),
    maxAge,
  });
  reply.header('set-cookie', cookie);
}

export async function startSession(context: HttpContext, staffId: string): Promise<void> {
  const token = generateToken();
  await context.db
    .insertInto('staffSessions')
    .values({
      tokenHash: hashToken(token),
      staffId,
      expiresAt: addMinutes(context.now, SESSION_HOURS * 60),
    })
    .execute();
  setSessionCookie(context, token);
}

/** Starts a session from a public endpoint, which the router does not write to the audit log. */
export async function signInMember(context: HttpContext, member: StaffSession): Promise<void> {
  const { db, request, now } = context;
  await appendAuditEntry(db, {
    actor: member,
    ip: request.ip,
    now,
    action: `${request.method} ${request.routeOptions.url}`,
    target: request.url,
    data: null,
  });
  await startSession(context, member.id);
}

export async function endCurrentSession(context: HttpContext): Promise<void> {
  const { db, request } = context;
  const token = request.server.parseCookie(request.headers.cookie ?? '')[STAFF_SESSION_COOKIE];
  if (!token) return;
  await db.deleteFrom('staffSessions').where('tokenHash', '=', hashToken(token)).execute();
  setSessionCookie(context, '', 0);
}

export async function endAllSessions(db: Database, staffId: string): Promise<void> {
  await db.deleteFrom('staffSessions').where('staffId', '=', staffId).execute();
}
