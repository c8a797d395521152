import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/IconButton';
import { standardTiming } from '@/lib/motion';

const MAX_SCALE = 5;
const ZOOM_FACTOR = 2;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  children: ReactNode;
  /** Called for a horizontal swipe while not zoomed: 1 is forward and -1 is back. */
  onSwipe: (step: number) => void;
}

/** Limits `offset` so that content of `length` still covers the viewport at `scale`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomView({ children, onSwipe }: ZoomViewProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateScale(targetScale: number): void {
    'worklet';
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE), standardTiming));
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: (event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
    onDeactivate: ({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => animateScale(scale.get() > 1 ? 1 : ZOOM_FACTOR),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} pointerEvents="box-only" className="flex-1 overflow-hidden">
          <Animated.View style={[{ flex: 1 }, contentStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-center gap-4 py-3">
        <IconButton
          icon={ZoomOut}
          label={t('photos.zoomOut')}
          onPress={() => animateScale(scale.get() / ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('photos.zoomIn')}
          onPress={() => animateScale(scale.get() * ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}
