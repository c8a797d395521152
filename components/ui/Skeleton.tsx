import { clsx } from 'clsx';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SKELETON_DELAY_MS, skeletonSweepTiming } from '@/lib/motion';
import { colors, LANE_WIDTH } from '@/lib/theme';
import { useUiSettings } from '@/lib/uiSettings';
import { FadeIn } from './FadeIn';

function Sweep(): ReactNode {
  const gradientId = useId();
  const offsetX = useSharedValue(-LANE_WIDTH);
  useEffect(() => {
    offsetX.set(withRepeat(withTiming(LANE_WIDTH, skeletonSweepTiming), -1));
  }, [offsetX]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { skewX: '-12deg' }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.2} stopColor={colors.white} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.white} stopOpacity={0.6} />
            <Stop offset={0.8} stopColor={colors.white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

interface SkeletonProps {
  children: ReactNode;
  className?: string;
}

/** Shows its bars after a short delay, under one highlight that sweeps across all of them. */
export function Skeleton({ children, className }: SkeletonProps): ReactNode {
  const { labels } = useUiSettings();
  return (
    <FadeIn delayMs={SKELETON_DELAY_MS}>
      <View
        accessible
        role="progressbar"
        aria-label={labels.loading}
        className={clsx('overflow-hidden', className)}
      >
        {children}
        <Sweep />
      </View>
    </FadeIn>
  );
}

export function SkeletonBar({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-lg bg-skeleton', className)} />;
}

/** An icon well beside a title and a caption. */
export function SkeletonRow(): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBar className="size-10" />
      <View className="flex-1 gap-2">
        <SkeletonBar className="h-4 w-3/5" />
        <SkeletonBar className="h-3 w-2/5" />
      </View>
    </View>
  );
}
