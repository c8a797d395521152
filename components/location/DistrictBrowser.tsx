import { findDistrict, type District } from '@jianglin/contract';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import {
  listCities,
  listCityDistricts,
  listProvinces,
  type Region,
} from '@/lib/search/districtBrowsing';
import { DistrictRow } from './DistrictRow';

/** The region whose subdivisions are listed; null for the whole country. */
type Scope = (Region & { level: 'province' | 'city' }) | null;

function findCityScope(cityCode: string | null): Scope {
  const [district] = cityCode ? listCityDistricts(cityCode) : [];
  if (!district) return null;
  return {
    level: 'city',
    code: district.cityCode,
    name: district.cityName,
    nameEn: district.cityNameEn,
  };
}

function listSubdivisions(scope: Scope): Region[] {
  if (!scope) return listProvinces();
  return scope.level === 'province' ? listCities(scope.code) : listCityDistricts(scope.code);
}

function ListHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 bg-fillFaint pl-3.5">
      <Text role="heading" variant="label" color="slate" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DistrictBrowserProps {
  initialCityCode: string | null;
  nearbyDistricts: readonly District[];
  onSelect: (district: District) => void;
}

export const DistrictBrowser = memo(function DistrictBrowser({
  initialCityCode,
  nearbyDistricts,
  onSelect,
}: DistrictBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const [scope, setScope] = useState(() => findCityScope(initialCityCode));
  const [hasBrowsed, setHasBrowsed] = useState(false);

  function changeScope(nextScope: Scope): void {
    setScope(nextScope);
    setHasBrowsed(true);
  }

  /** Skips any level that has a single entry, as in Beijing or Dongguan. */
  function openRegion(region: Region, parent: Scope): void {
    const district = parent?.level === 'city' && findDistrict(region.code);
    if (district) return onSelect(district);
    const nextScope: Scope = { ...region, level: parent ? 'city' : 'province' };
    const [firstSubdivision, secondSubdivision] = listSubdivisions(nextScope);
    if (firstSubdivision && !secondSubdivision) return openRegion(firstSubdivision, nextScope);
    changeScope(nextScope);
  }

  const header = (
    <>
      {nearbyDistricts.length > 0 && !hasBrowsed && (
        <View role="group" aria-label={t('location.picker.nearby')}>
          <ListHeading title={t('location.picker.nearby')} />
          {nearbyDistricts.map((district) => (
            <DistrictRow key={district.code} district={district} onSelect={onSelect} />
          ))}
        </View>
      )}
      <ListHeading title={scope ? formatName(scope) : t('location.picker.provinces')}>
        {scope && (
          <Button
            label={t(
              scope.level === 'city'
                ? 'location.picker.changeCity'
                : 'location.picker.changeProvince',
            )}
            variant="text"
            size="small"
            onPress={() => changeScope(null)}
          />
        )}
      </ListHeading>
    </>
  );

  return (
    <SheetList
      key={scope?.code}
      data={listSubdivisions(scope)}
      keyExtractor={(region) => region.code}
      renderItem={({ item }) => (
        <ListRow title={formatName(item)} onPress={() => openRegion(item, scope)} />
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
    />
  );
});
