import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ComponentRef, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { ErrorScrollerContext } from './FieldError';

type ViewRef = ComponentRef<typeof View>;

/** Space kept above the focused input for its label, in points. */
const LABEL_CLEARANCE = 40;
/** Space kept above an error for its field, in points. */
const ERROR_CLEARANCE = 130;
/** A taller footer, as with the keyboard open on a small phone, scrolls with the content. */
const MAX_PINNED_FOOTER_RATIO = 1 / 3;

interface SheetScrollBodyProps {
  header: ReactNode;
  footer: ReactNode;
  /** The sheet's greatest height in points; undefined until it is measured. */
  maxHeight: number | undefined;
  submitCount: number | undefined;
  children: ReactNode;
}

export function SheetScrollBody({
  header,
  footer,
  maxHeight = Infinity,
  submitCount,
  children,
}: SheetScrollBodyProps): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ViewRef>(null);
  const isScrollScheduledRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterPinned = footerHeight <= maxHeight * MAX_PINNED_FOOTER_RATIO;

  const scrollToView = useCallback((view: Pick<ViewRef, 'measureLayout'>, clearance: number) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - clearance) }),
    );
  }, []);

  // The keyboard shortens the sheet, which can move the focused input out of the viewport.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input, LABEL_CLEARANCE);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  // Errors that appear together call this from top to bottom, and the first one wins.
  const scrollToError = useCallback(
    (errorView: ViewRef) => {
      if (isScrollScheduledRef.current) return;
      isScrollScheduledRef.current = true;
      requestAnimationFrame(() => {
        isScrollScheduledRef.current = false;
        scrollToView(errorView, ERROR_CLEARANCE);
      });
    },
    [scrollToView],
  );
  const scroller = useMemo(() => ({ scrollToError, submitCount }), [scrollToError, submitCount]);

  const measuredFooter = (
    <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
  );

  // The library sizes the sheet by the scroll content, so a spacer stands in for a pinned footer.
  return (
    <View className="flex-1">
      <BottomSheetScrollView
        ref={scrollRef}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <View>{header}</View>
        <View ref={contentRef} className="gap-4 px-4 pb-4">
          <ErrorScrollerContext value={scroller}>{children}</ErrorScrollerContext>
        </View>
        {isFooterPinned && <View style={{ height: footerHeight }} />}
        {!isFooterPinned && measuredFooter}
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View className="absolute bottom-0 w-full bg-white">{measuredFooter}</View>
      )}
    </View>
  );
}
