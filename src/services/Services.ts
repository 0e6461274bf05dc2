import { createContext, use } from 'react';

import type { DeviceServices } from './device/DeviceServices';
import type { DocumentServices } from './documents/createDocumentServices';
import type { NetworkMonitor } from './network/types';
import type { StorageServices } from './storage/types';

/** Everything outside the app's own code. An entry point creates the set and hands it to `App`. */
export interface Services extends StorageServices, DeviceServices, DocumentServices {
  apiUrl: string;
  network: NetworkMonitor;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
