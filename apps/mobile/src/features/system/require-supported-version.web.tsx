import type { ReactNode } from 'react';

/** A browser loads the current version with the page. */
export function RequireSupportedVersion({ children }: { children: ReactNode }) {
  return children;
}
