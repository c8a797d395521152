import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/lib/theme';

/** A 320 × 320 drawing, scaled to fit its parent. */
export function IntroFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden className="w-full flex-1">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 320"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

/** A 160 × 140 drawing on a tinted disc, for empty states. */
export function SpotFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={160}
        height={140}
        viewBox="0 0 160 140"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      >
        <Circle cx={80} cy={70} r={66} fill={colors.sageTint} />
        {children}
      </Svg>
    </View>
  );
}
