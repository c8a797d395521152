import { createContext } from 'react';
import type { Ports } from '@/services/ports';
import { useRequiredContext } from './useRequiredContext';

const PortsContext = createContext<Ports | null>(null);

export const PortsProvider = PortsContext.Provider;

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, 'PortsProvider');
}
