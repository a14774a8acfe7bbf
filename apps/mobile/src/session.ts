import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from './device/storage';

interface Session {
  token: string | null;
  /** The number chosen in the switcher. `null` means the default number. */
  selectedCustomerNo: string | null;
}

const signedOutSession: Session = { token: null, selectedCustomerNo: null };

export const useSession = create<Session>()(
  persist(() => signedOutSession, {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
    // A phone starts on the default number, whereas reloading a page must not switch numbers.
    partialize: (session) => (Platform.OS === 'web' ? session : { token: session.token }),
  }),
);

export function startSession(token: string): void {
  useSession.setState({ token });
}

export function endSession(): void {
  useSession.setState(signedOutSession);
}

export function selectCustomerNo(selectedCustomerNo: string | null): void {
  useSession.setState({ selectedCustomerNo });
}

export function useIsSignedIn(): boolean {
  return useSession((session) => session.token !== null);
}
