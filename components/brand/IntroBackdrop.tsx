import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/lib/theme';

/** Fills its parent. White text is legible on the lower 42% of it. */
export function IntroBackdrop(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sageSoft} />
            <Stop offset={0.48} stopColor={colors.sageBright} />
            <Stop offset={0.58} stopColor={colors.sageNight} />
            <Stop offset={1} stopColor={colors.ink} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
