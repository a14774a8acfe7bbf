import type { Feature, Sweep } from '../../feature.ts';
import { addAccountRoutes } from './account-routes.ts';
import { addAuthRoutes } from './auth-routes.ts';
import { verificationCodeMessage } from './messages.ts';

const deleteExpiredCredentials: Sweep = {
  name: 'delete-expired-credentials',
  interval: 'hour',
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('phoneVerifications').where('expiresAt', '<=', now).execute();
  },
};

export const accountsFeature: Feature = {
  routes: [addAuthRoutes, addAccountRoutes],
  sweeps: [deleteExpiredCredentials],
  messages: [verificationCodeMessage],
};
