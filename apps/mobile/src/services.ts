import { createContext, use } from 'react';

/** What an entry point supplies to `<Root>`. */
export interface AppServices {
  serverUrl: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <Root>');
  return services;
}
