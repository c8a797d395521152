import type { District } from '@jianglin/contract';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useLastCity } from '@/hooks/useLastCity';
import { DistrictBrowser } from './DistrictBrowser';
import { DistrictSearchResults } from './DistrictSearchResults';

interface DistrictPickerProps {
  onClose: () => void;
  onSelect: (district: District) => void;
  nearbyDistricts: readonly District[];
  /** Says why the picker opened by itself. */
  notice: ReactNode;
}

/** Holds the query below the Sheet, so that a keystroke does not re-render the Sheet. */
function DistrictPicker({
  onClose,
  onSelect,
  nearbyDistricts,
  notice,
}: DistrictPickerProps): ReactNode {
  const { t } = useTranslation();
  const { isLoaded, value: lastCityCode, saveValue: saveLastCity } = useLastCity();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const handleSelect = useCallback(
    (district: District) => {
      saveLastCity(district.cityCode);
      onSelect(district);
      onClose();
    },
    [saveLastCity, onSelect, onClose],
  );

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <SearchField
          label={t('location.picker.search')}
          placeholder={t('location.picker.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
        {!deferredQuery && notice}
      </View>
      {deferredQuery ? (
        <DistrictSearchResults query={deferredQuery} onSelect={handleSelect} />
      ) : (
        // DistrictBrowser reads `initialCityCode` on mount only.
        isLoaded && (
          <DistrictBrowser
            initialCityCode={lastCityCode}
            nearbyDistricts={nearbyDistricts}
            onSelect={handleSelect}
          />
        )
      )}
    </>
  );
}

export function DistrictPickerSheet({
  isOpen,
  ...pickerProps
}: DistrictPickerProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={pickerProps.onClose}
      title={t('location.picker.title')}
      size="tall"
    >
      <DistrictPicker {...pickerProps} />
    </Sheet>
  );
}
