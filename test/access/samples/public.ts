import { generateTotpCode } from '../../support/staff.ts';
import type { SampleIds, Samples } from './ids.ts';

export const NEW_PASSWORD = 'warm kitchen table';

/** Also the allowlist of public routes: a route that is not listed here must refuse a signed-out caller. */
export function buildPublicSamples(ids: SampleIds): Samples {
  const { account, password, phoneTokens, staff, staffSetup, termsIds, verification } = ids;
  const { setupToken } = staffSetup;
  return {
    'GET /health': {},
    'GET /ready': {},
    'GET /app-config': {},
    'GET /centres': {},
    'GET /notices': { query: {} },
    'GET /notices/:id': { params: { id: ids.noticeId } },
    'GET /terms': { query: {} },
    'GET /terms/current': {},
    'GET /terms/:id': { params: { id: termsIds.service } },
    'POST /reports': {
      body: { kind: 'gasSmell', location: '서구 온누리로 1', contactPhone: '01000007001' },
    },

    'POST /auth/login': { body: { loginId: account.loginId, password } },
    'POST /auth/verifications': { body: { phone: '01000007002', purpose: 'signUp' } },
    'POST /auth/verifications/:id/confirm': {
      params: { id: verification.id },
      body: { code: verification.code },
    },
    'POST /auth/signup': {
      body: {
        phoneToken: phoneTokens.signUp,
        name: '신가입',
        loginId: 'newcomer',
        password: NEW_PASSWORD,
        isAtLeast14: true,
        agreedTermsIds: [termsIds.service, termsIds.privacy],
      },
    },
    'POST /auth/recovery/accounts': {
      body: { phoneToken: phoneTokens.recovery, name: account.name },
    },
    'POST /auth/recovery/password': {
      body: {
        phoneToken: phoneTokens.recovery,
        loginId: account.loginId,
        newPassword: NEW_PASSWORD,
      },
    },

    'GET /payments/:id/return/:client': {
      params: { id: ids.pendingPaymentId, client: 'browser' },
      query: {},
    },
    'POST /payments/callback': { body: { paymentId: ids.pendingPaymentId, status: 'approved' } },

    'POST /office/session': {
      body: { loginId: staff.loginId, password, code: generateTotpCode(staff.totpKey) },
    },
    'POST /office/setup/start': { body: { setupToken } },
    'POST /office/setup/complete': {
      body: { setupToken, newPassword: NEW_PASSWORD, code: generateTotpCode(staffSetup.totpKey) },
    },
  };
}
