import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactNode } from 'react';

/** The virtualised list of a tall Sheet. Dragging it down from its top closes the sheet. */
export function SheetList<Item>(
  listProps: ComponentProps<typeof BottomSheetFlatList<Item>>,
): ReactNode {
  return (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      {...listProps}
    />
  );
}
