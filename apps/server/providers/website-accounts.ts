import { parseMobilePhone } from '@city-gas/rules/identifiers';
import { z } from 'zod';
import type { AuthService } from '../src/ports/auth-service.ts';
import { type ProviderConnection, requestJson } from './request-json.ts';

export interface WebsiteOptions extends ProviderConnection {
  apiKey: string;
}

const accountSchema = z.object({
  loginId: z.string().min(1),
  name: z.string().min(1),
  phone: z.string().nullish(),
});

// A bare 401 could come from a proxy or a wrong API key, and must not blame the customer's password.
const refusalSchema = z.object({ code: z.literal('invalidCredentials') });

export function createWebsiteAuthService(options: WebsiteOptions): AuthService {
  return {
    async verifyCredentials(loginId, password) {
      const { status, body } = await requestJson(options, {
        path: '/auth/login',
        headers: { authorization: `Bearer ${options.apiKey}` },
        body: { loginId, password },
      });
      if (status === 401 && refusalSchema.safeParse(body).success) return { status: 'refused' };
      if (status !== 200) throw new Error(`The website responded with HTTP ${status}`);
      const account = accountSchema.parse(body);
      const phone = parseMobilePhone(account.phone ?? '');
      return { status: 'accepted', account: { ...account, phone: phone.ok ? phone.value : null } };
    },
  };
}
