import { TOTP } from 'otpauth';

/**
 * Returns the time step that `code` belongs to, or `null` if it is not the code of the current step
 * or an adjacent one. It uses real time, as the authenticator app does, and not the `Clock`.
 */
export function findTotpStep(totpKey: string, code: string): number | null {
  const totp = new TOTP({ secret: totpKey });
  const timestamp = Date.now();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
