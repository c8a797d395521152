import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { standardTiming } from '@/lib/motion';

interface FadeInProps {
  children: ReactNode;
  delayMs?: number;
  /** Initial vertical offset in points; negative values enter from above. */
  offsetY?: number;
  style?: ViewStyle;
}

export function FadeIn({ children, delayMs = 0, offsetY = 0, style }: FadeInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, standardTiming)));
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
