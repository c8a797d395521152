import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePorts } from '@/providers/PortsProvider';
import type { MapViewProps } from '@/services/ports';

/** Renders nothing on a device without a map. */
export function PlaceMap(mapProps: MapViewProps): ReactNode {
  const { MapView } = usePorts();
  if (!MapView) return null;
  return (
    <View className="h-36 overflow-hidden rounded-xl border border-border">
      <MapView {...mapProps} />
    </View>
  );
}
