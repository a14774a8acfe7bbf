import type { AuthService, WebsiteAccount } from '../../apps/server/src/ports/auth-service.ts';
import { type FaultMode, simulateFault } from './fault-mode.ts';

export interface StandInWebsite extends AuthService {
  faultMode: FaultMode;
  addAccount(account: WebsiteAccount & { password: string }): void;
}

export function createStandInWebsite(): StandInWebsite {
  const entries = new Map<string, { account: WebsiteAccount; password: string }>();
  return {
    faultMode: 'working',
    addAccount({ password, ...account }) {
      entries.set(account.loginId, { account, password });
    },
    async verifyCredentials(loginId, password) {
      await simulateFault(this.faultMode);
      const entry = entries.get(loginId);
      return entry?.password === password
        ? { status: 'accepted', account: entry.account }
        : { status: 'refused' };
    },
  };
}
