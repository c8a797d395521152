import { clsx } from 'clsx';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Space kept under the caret, so that the focused field's error and counter stay visible. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  banner?: ReactNode;
  /** Pinned under the body, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** A `fixed` body has no padding and suits content that scrolls by itself. */
  body?: 'scroll' | 'fixed';
  background?: 'white' | 'wash';
  /** On tab screens the tab bar covers the bottom inset. */
  isTab?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  refreshControl?: ScrollViewProps['refreshControl'];
  contentClassName?: string;
}

export function Screen({
  children,
  header,
  banner,
  footer,
  body = 'scroll',
  background = 'white',
  isTab = false,
  scrollRef,
  refreshControl,
  contentClassName = 'gap-6 px-4 pb-8 pt-3',
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyClassName = clsx('flex-1', background === 'wash' && 'bg-sageWash');
  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-border bg-white px-4 py-3"
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      className="flex-1 bg-white"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      {header}
      {banner}
      {body === 'fixed' ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={bodyClassName}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      ) : (
        <View className={bodyClassName}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={CARET_CLEARANCE + (footer ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            // Lets a hardware keyboard scroll content that has no control in it.
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={clsx('grow', contentClassName)}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </View>
      )}
    </View>
  );
}
