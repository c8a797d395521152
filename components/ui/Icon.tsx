import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme';
import { useUiSettings } from '@/lib/uiSettings';

const LARGE_TEXT_SCALE = 1.2;

export type IconComponent = ComponentType<{ size: number; color: string }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph: screen readers skip it, so its parent carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'ink' }: IconProps): ReactNode {
  const { isLargeText } = useUiSettings();
  return (
    <View aria-hidden>
      <Glyph
        size={isLargeText ? Math.round(size * LARGE_TEXT_SCALE) : size}
        color={colors[color]}
      />
    </View>
  );
}
