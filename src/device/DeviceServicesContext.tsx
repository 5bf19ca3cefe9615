import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { DeviceServices } from './DeviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  services,
  children,
}: DeviceServicesProviderProps): ReactNode {
  return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesProvider');
}
