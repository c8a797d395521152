import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/lib/theme';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarGlyphProps {
  size: number;
  /** Filled part of the star's width, from 0 to 1. */
  fillRatio: number;
}

export function StarGlyph({ size, fillRatio }: StarGlyphProps): ReactNode {
  const outlineProps = { size, color: colors.starOutline, strokeWidth: 1.5 };
  return (
    <View aria-hidden>
      <Star {...outlineProps} fill={fillRatio === 1 ? colors.star : 'none'} />
      {fillRatio > 0 && fillRatio < 1 && (
        <View className="absolute overflow-hidden" style={{ width: size * fillRatio }}>
          <Star {...outlineProps} fill={colors.star} />
        </View>
      )}
    </View>
  );
}

interface StarsProps {
  rating: number;
  label: string;
  size?: number;
}

export function Stars({ rating, label, size = 16 }: StarsProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
      {STAR_VALUES.map((starValue, index) => (
        <StarGlyph
          key={starValue}
          size={size}
          fillRatio={Math.min(1, Math.max(0, rating - index))}
        />
      ))}
    </View>
  );
}
