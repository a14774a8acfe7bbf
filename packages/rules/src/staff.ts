export const staffRoles = ['billing', 'dispatch', 'safety', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

/** The `admin` role includes every other role. */
export function isRoleAllowed(role: StaffRole, allowedRoles: readonly StaffRole[]): boolean {
  return role === 'admin' || allowedRoles.includes(role);
}
