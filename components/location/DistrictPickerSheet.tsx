import type { District } from '@jianglin/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { useLastCity } from '@/hooks/useLastCity';
import { searchDistricts } from '@/lib/search/districtSearch';
import { DistrictBrowser } from './DistrictBrowser';
import { DistrictRow } from './DistrictRow';

interface DistrictPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (district: District) => void;
  nearbyDistricts: readonly District[];
  /** Says why the picker opened by itself. */
  notice: ReactNode;
}

export function DistrictPickerSheet({
  isOpen,
  onClose,
  onSelect,
  nearbyDistricts,
  notice,
}: DistrictPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const lastCity = useLastCity();
  const [query, setQuery] = useState('');
  const results = useMemo(() => (query.trim() ? searchDistricts(query) : null), [query]);

  function handleSelect(district: District): void {
    lastCity.saveValue(district.cityCode);
    onSelect(district);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setQuery('')}
      title={t('location.picker.title')}
      size="tall"
    >
      <View className="gap-3 px-4 pb-3">
        <SearchField
          label={t('location.picker.search')}
          placeholder={t('location.picker.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
        {!results && notice}
      </View>
      {results ? (
        <SheetList
          key={query}
          data={results}
          keyExtractor={(district) => district.code}
          renderItem={({ item }) => <DistrictRow district={item} onSelect={handleSelect} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon={MapPinOff}
              title={t('location.picker.noMatchTitle')}
              message={t('location.picker.noMatchMessage')}
            />
          }
        />
      ) : (
        <DistrictBrowser
          initialCityCode={lastCity.value}
          nearbyDistricts={nearbyDistricts}
          onSelect={handleSelect}
        />
      )}
    </Sheet>
  );
}
