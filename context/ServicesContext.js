import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the config and the device services that the entry point passed to App. */
export function useServices() {
  return use(ServicesContext);
}
