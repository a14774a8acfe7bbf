import type { StaffSession } from '@city-gas/contract/features/staff';
import type { RequestOf } from '@city-gas/contract/types';
import { isRoleAllowed, type StaffRole } from '@city-gas/rules/staff';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { AuthProvider } from 'react-admin';
import { callApi, isUnauthenticated } from './client.ts';
import { queryClient } from './query-client.ts';

const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => callApi('GET /office/session'),
  staleTime: 60_000,
});

export const authProvider: AuthProvider = {
  async login(body: RequestOf<'POST /office/session'>['body']) {
    await callApi('POST /office/session', { body });
    // The cache may hold a failed `checkAuth`, which would sign the member out again.
    queryClient.removeQueries();
  },
  async logout() {
    try {
      await callApi('DELETE /office/session');
    } catch (error) {
      const isSignedIn = queryClient.getQueryData(sessionQuery.queryKey) !== undefined;
      // The cookie is still valid after any other failure, so the console must not look signed out.
      if (isSignedIn && !isUnauthenticated(error)) throw error;
    }
  },
  async checkAuth() {
    // `message: false` tells react-admin to redirect to the sign-in page without a notification.
    await queryClient.ensureQueryData(sessionQuery).catch(() => Promise.reject({ message: false }));
  },
  async checkError(error: unknown) {
    if (isUnauthenticated(error)) throw new Error('ra.notification.logged_out');
  },
  async getIdentity() {
    const session = await queryClient.ensureQueryData(sessionQuery);
    return { id: session.id, fullName: session.name };
  },
};

/** Returns the signed-in staff member, or `undefined` while signing out. */
export function useSession(): StaffSession | undefined {
  return useQuery(sessionQuery).data;
}

export function useHasRole(roles: readonly StaffRole[]): boolean {
  const session = useSession();
  return session !== undefined && isRoleAllowed(session.role, roles);
}
