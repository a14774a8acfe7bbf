export const staffRoles = ['billing', 'dispatch', 'safety', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

/** The `admin` role includes every other role. */
export function isRoleAllowed(role: StaffRole, allowedRoles: readonly StaffRole[]): boolean {
  return role === 'admin' || allowedRoles.includes(role);
}

export const SETUP_LINK_HOURS = 48;

/** The token is in the fragment, which a browser does not send, so it reaches no access log. */
export function buildSetupUrl(consoleOrigin: string, setupToken: string): string {
  return `${consoleOrigin}/console/#/setup/${setupToken}`;
}

/** Replaces an unknown sign-in ID in the audit log, because that ID may be a mistyped password. */
export const unknownActor = { id: 'ffffffff-ffff-ffff-ffff-ffffffffffff', name: 'Unknown ID' };
