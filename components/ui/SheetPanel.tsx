import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { standardTiming } from '@/lib/motion';
import { useUiSettings } from '@/lib/uiSettings';
import { IconButton } from './IconButton';
import { SheetScrollBody } from './SheetScrollBody';
import { Text } from './Text';

/**
 * Must stay below 100: when the keyboard resizes the container, the library ignores a move to
 * offset 0, which would leave the sheet behind the keyboard.
 */
const MAX_HEIGHT_PERCENT = 94;
const TALL_SNAP_POINTS = [`${MAX_HEIGHT_PERCENT}%`];

export interface SheetPanelProps {
  isOpen: boolean;
  /** Requests closing. If `isOpen` stays true, the sheet stays open. */
  onClose: () => void;
  onExited: () => void;
  title: string;
  /** A `content` sheet fits its children and scrolls them; a `tall` sheet holds a SheetList. */
  size?: 'content' | 'tall';
  footer?: ReactNode;
  /** The form's count. Each submission scrolls to the first error, also to an unchanged one. */
  submitCount?: number;
  children: ReactNode;
}

// The library's default background and handle have fixed English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="pointer-events-none rounded-t-[18px] bg-white" style={style} />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-10 rounded-full bg-borderStrong" />
    </View>
  );
}

export function SheetPanel({
  isOpen,
  onClose,
  onExited,
  title,
  size = 'content',
  footer,
  submitCount,
  children,
}: SheetPanelProps): ReactNode {
  const { labels } = useUiSettings();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const [availableHeight, setAvailableHeight] = useState<number>();
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  const handleExited = useEffectEvent(onExited);
  const isTall = size === 'tall';
  const maxHeight = availableHeight && (availableHeight * MAX_HEIGHT_PERCENT) / 100;

  // An input on the screen behind would keep its focus, and reopen the keyboard after the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  // `swipeCount` re-runs the effect, which reopens the sheet when `onClose` declined a swipe.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
      return undefined;
    }
    sheetRef.current?.close();
    // The library reports no close event when the sheet is closed before its first layout.
    const timer = setTimeout(() => handleExited(), standardTiming.duration);
    return () => clearTimeout(timer);
  }, [isOpen, swipeCount]);

  function handleSwipeClose(): void {
    if (!isOpen) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  const header = (
    <View className="flex-row items-center gap-3 bg-white pb-2 pl-4 pr-2">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} variant="plain" label={labels.close} onPress={onClose} />
    </View>
  );
  const footerBar = (
    <View style={{ paddingBottom: insets.bottom }}>
      {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim outline-none"
        />
      </Animated.View>
      <View
        onAccessibilityEscape={onClose}
        className="w-full max-w-lane flex-1 self-center"
        style={[styles.lane, { marginTop: insets.top }]}
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          animationConfigs={standardTiming}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose
          enableOverDrag={false}
          onClose={handleSwipeClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          {isTall ? (
            <View className="flex-1">
              {header}
              <View className="flex-1">{children}</View>
              {footerBar}
            </View>
          ) : (
            <SheetScrollBody
              header={header}
              footer={footerBar}
              maxHeight={maxHeight}
              submitCount={submitCount}
            >
              {children}
            </SheetScrollBody>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ lane: { pointerEvents: 'box-none' } });
