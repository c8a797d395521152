import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/lib/theme';
import { getMarkTransform, MARK_PATH, MARK_SIZE, TILE_MARK_SCALE } from './markGeometry';

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <Rect width={MARK_SIZE} height={MARK_SIZE} rx={24} fill={colors.sage} />
        <Path d={MARK_PATH} transform={getMarkTransform(TILE_MARK_SCALE)} fill={colors.cream} />
      </Svg>
    </View>
  );
}
