import type { ErrorCode } from '@city-gas/contract/types';
import type { Localized } from '@city-gas/rules/languages';
import type { StaffRole } from '@city-gas/rules/staff';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** A React Router pattern, such as `/requests/:id`. */
  path: string;
  /** Decides what the console shows. The server enforces access by itself. */
  roles: readonly StaffRole[];
  component: ComponentType;
  menu?: { label: Localized; icon: ComponentType };
}

/** `%{name}` in a message is replaced with the problem's `values.name`. */
export type ErrorMessages = Partial<Record<ErrorCode, Localized>>;

/** What a feature contributes to the console. */
export interface ConsoleFeature {
  pages?: ConsolePage[];
  /** Rendered above every page, for example an alarm. */
  banner?: { roles: readonly StaffRole[]; component: ComponentType };
  errors?: ErrorMessages;
}
