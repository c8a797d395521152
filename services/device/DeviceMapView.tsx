import gcoord from 'gcoord';
import type { ReactNode } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { colors } from '@/lib/theme';
import type { MapViewProps } from '@/services/ports';

const REGION_SPAN_DEGREES = 0.008;

export function DeviceMapView({ coordinates, label }: MapViewProps): ReactNode {
  // Maps of mainland China use GCJ-02, which is several hundred metres from WGS-84.
  const [longitude, latitude] = gcoord.transform<[number, number]>(
    [coordinates.lng, coordinates.lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  return (
    <MapView
      accessibilityLabel={label}
      style={{ flex: 1 }}
      region={{
        latitude,
        longitude,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Marker coordinate={{ latitude, longitude }} title={label} pinColor={colors.sage} />
    </MapView>
  );
}
