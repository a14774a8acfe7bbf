import type { StaffRole } from '@city-gas/rules/staff';
import type { z } from 'zod';

/**
 * Who may call an endpoint:
 * - `public`: anyone.
 * - `user`: a signed-in customer.
 * - `household`: a signed-in customer who is linked to the `:no` path parameter.
 * - a list of roles: a staff member or API key that holds one of them.
 */
export type Access = 'public' | 'user' | 'household' | readonly StaffRole[];

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** `binary` is a raw `application/octet-stream` body. */
  body?: z.ZodType | 'binary';
  /** Overrides the server's default limit on the request body. */
  maxBodyBytes?: number;
  response: z.ZodType | 'file' | 'redirect';
  /** Omits an office read from the audit log. Only for responses that hold no personal data. */
  isAudited?: false;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;

/** Maps an error code to its HTTP status and English title. */
export type ErrorTable = Record<string, { status: number; title: string }>;

/** Splits a key such as `GET /links` into its method and path pattern. */
export function splitEndpointKey(key: keyof EndpointTable): { method: Method; path: string } {
  const [method, path] = key.split(' ') as [Method, string];
  return { method, path };
}
