import { CODE_LENGTH } from '@city-gas/rules/accounts';
import { addListener, getOtp, requestHint } from 'react-native-otp-verify';

// Phone Number Hint and SMS Retriever need no permission. They reject when the user declines, or the
// phone has no SIM or Google Play services, and the user then types the value.

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export function requestPhoneNumber(): Promise<string | null> {
  return requestHint().catch(() => null);
}

/** Waits for one text that holds this app's hash. Returns the function that stops waiting. */
export function watchVerificationCode(onCode: (code: string) => void): () => void {
  const subscription = addListener((message) => {
    const code = CODE_PATTERN.exec(message)?.[0];
    if (code) onCode(code);
  });
  getOtp().catch(() => subscription.remove());
  return () => subscription.remove();
}
