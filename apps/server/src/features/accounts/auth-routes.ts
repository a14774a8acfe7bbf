import type { Router } from '../../http/router.ts';
import { checkCode, issuePhoneToken } from './confirm-code.ts';
import { findAccounts, preparePasswordReset, resetPassword } from './recovery.ts';
import { consumeCodeBudgets, sendCode } from './send-code.ts';
import { signIn, verifyCredentials } from './sign-in.ts';
import { hashSignUpPassword, signUp } from './sign-up.ts';

export function addAuthRoutes(router: Router): void {
  router.add('POST /auth/login', { prepare: verifyCredentials, handle: signIn });

  router.add('POST /auth/logout', async ({ db, tokenHash }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    return {};
  });

  router.add('POST /auth/verifications', { prepare: consumeCodeBudgets, handle: sendCode });

  router.add('POST /auth/verifications/:id/confirm', {
    prepare: checkCode,
    handle: issuePhoneToken,
  });

  router.add('POST /auth/signup', { prepare: hashSignUpPassword, handle: signUp });

  router.add('POST /auth/recovery/accounts', {
    prepare: findAccounts,
    handle: (_context, items) => ({ items }),
  });

  router.add('POST /auth/recovery/password', {
    prepare: preparePasswordReset,
    handle: resetPassword,
  });
}
