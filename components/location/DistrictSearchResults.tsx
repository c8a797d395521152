import type { BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import type { District } from '@jianglin/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetList } from '@/components/ui/SheetList';
import { searchDistricts } from '@/lib/search/districtSearch';
import { DistrictRow } from './DistrictRow';

const RENDERED_VIEWPORT_COUNT = 3;

interface DistrictSearchResultsProps {
  query: string;
  onSelect: (district: District) => void;
}

export const DistrictSearchResults = memo(function DistrictSearchResults({
  query,
  onSelect,
}: DistrictSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <SheetList
      ref={listRef}
      data={searchDistricts(query)}
      // Keyed by index, so that a keystroke updates the rows and does not remount them.
      keyExtractor={(_district, index) => String(index)}
      windowSize={RENDERED_VIEWPORT_COUNT}
      renderItem={({ item }) => <DistrictRow district={item} onSelect={onSelect} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon={MapPinOff}
          title={t('location.picker.noMatchTitle')}
          message={t('location.picker.noMatchMessage')}
        />
      }
    />
  );
});
