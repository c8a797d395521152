import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme';
import type { MapViewProps } from '@/services/ports';

/** A fixed street pattern with a pin, captioned with the real coordinates. */
export function DrawnMapView({ coordinates, label }: MapViewProps): ReactNode {
  return (
    <View role="img" aria-label={label} style={{ flex: 1 }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill={colors.sagePill} />
        <Path
          d="M0 44 360 28M0 112 360 124M64 0 84 160M212 0 200 160M300 0 312 160"
          stroke={colors.white}
          strokeWidth={9}
        />
        <Path d="M0 78H360M138 0V160M256 0V160" stroke={colors.white} strokeWidth={3} />
        <Path d="M180 96 166 72a16 16 0 1 1 28 0Z" fill={colors.sage} />
        <Circle cx={180} cy={64} r={6} fill={colors.white} />
      </Svg>
      <Text variant="caption" color="slate" style={{ position: 'absolute', left: 8, bottom: 4 }}>
        {coordinates.lat.toFixed(4)}, {coordinates.lng.toFixed(4)}
      </Text>
    </View>
  );
}
