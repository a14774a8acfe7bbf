/** A browser offers the number by itself, for a field with `autoComplete="tel"`. */
export async function requestPhoneNumber(): Promise<string | null> {
  return null;
}

/** Uses WebOTP where the browser has it. Returns the function that stops waiting. */
export function watchVerificationCode(onCode: (code: string) => void): () => void {
  const controller = new AbortController();
  if ('OTPCredential' in window) {
    const options = { otp: { transport: ['sms'] }, signal: controller.signal };
    navigator.credentials.get(options).then(
      (credential) => {
        if (credential && 'code' in credential) onCode(String(credential.code));
      },
      // The request was aborted, declined or timed out, and the user types the code.
      () => {},
    );
  }
  return () => controller.abort();
}
