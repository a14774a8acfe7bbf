import { createContext, use } from 'react';
import type { PushService } from './device/push-service';

/** What an entry point supplies to `<Root>`. */
export interface AppServices {
  serverUrl: string;
  /** `null` on a platform that receives no push. */
  pushService: PushService | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <Root>');
  return services;
}
