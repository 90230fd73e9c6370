import { createContext, use } from 'react';

import type { DeviceServices } from '../../services/device-services';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside <App services>');
  }
  return services;
}

export function useIsRtl(): boolean {
  return useServices().layoutDirection.getDirection() === 'rtl';
}
