// iOS lets no app read the phone number or a text. Its keyboard offers both for a field whose
// `autoComplete` asks for them, so these functions have nothing to do.

export async function requestPhoneNumber(): Promise<string | null> {
  return null;
}

export function watchVerificationCode(_onCode: (code: string) => void): () => void {
  return () => {};
}
