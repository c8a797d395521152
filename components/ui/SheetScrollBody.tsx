import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Space kept above the focused input for its label, in points. */
const LABEL_CLEARANCE = 40;

interface SheetScrollBodyProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SheetScrollBody({ header, footer, children }: SheetScrollBodyProps): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  // The keyboard shortens the sheet, which can move the focused input out of the viewport.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
    >
      <View>{header}</View>
      <View ref={contentRef} className="gap-4 px-4 pb-4">
        {children}
      </View>
      {footer}
    </BottomSheetScrollView>
  );
}
