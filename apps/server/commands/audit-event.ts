import { hostname, userInfo } from 'node:os';
import type { AuditEvent } from '../src/http/audit.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Attributes the running command to the operating system's user. */
export function createAuditEvent(action: string): Omit<AuditEvent, 'data'> {
  return {
    actor: { id: NIL_UUID, name: `${userInfo().username} (CLI)` },
    ip: hostname(),
    now: new Date(),
    action,
    target: process.argv.slice(2).join(' '),
  };
}
