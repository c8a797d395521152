import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';
import type { ReactNode } from 'react';

interface OverlayState {
  overlay: ReactNode;
  activeOutletId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

const OverlayContext = createContext<OverlayState | null>(null);

interface OverlayProviderProps {
  /** The app's toast and dialog hosts. */
  overlay: ReactNode;
  children: ReactNode;
}

/**
 * Renders `overlay` in the most recently mounted OverlayOutlet, or after `children` when there is
 * none. A native modal covers the root view, and iOS presents a second modal only from the first.
 */
export function OverlayProvider({ overlay, children }: OverlayProviderProps): ReactNode {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((currentIds) => [outletId, ...currentIds]);
    return () => setOutletIds((currentIds) => currentIds.filter((id) => id !== outletId));
  }, []);
  const [activeOutletId] = outletIds;
  const state = useMemo(
    () => ({ overlay, activeOutletId, registerOutlet }),
    [overlay, activeOutletId, registerOutlet],
  );
  return (
    <OverlayContext value={state}>
      {children}
      {activeOutletId === undefined && overlay}
    </OverlayContext>
  );
}

export function OverlayOutlet(): ReactNode {
  const outletId = useId();
  const state = useContext(OverlayContext);
  if (!state) throw new Error('OverlayOutlet requires an OverlayProvider ancestor');
  const { overlay, activeOutletId, registerOutlet } = state;
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return activeOutletId === outletId ? overlay : null;
}
