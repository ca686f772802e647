import { createContext, useContext } from 'react';
import type { AppServices } from '../services/createAppServices';

export const ServicesContext = createContext<AppServices | null>(null);

/** Returns the device, API client, stores and clock. None of them ever changes. */
export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires an AppProviders parent');
  return services;
}
