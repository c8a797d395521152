import type { District } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';

interface DistrictRowProps {
  district: District;
  onSelect: (district: District) => void;
}

/** Shows the city and province too, because district names repeat. */
export function DistrictRow({ district, onSelect }: DistrictRowProps): ReactNode {
  const { formatName } = useFormat();
  const name = formatName(district);
  const regionNames = new Set([
    formatName({ name: district.cityName, nameEn: district.cityNameEn }),
    formatName({ name: district.provinceName, nameEn: district.provinceNameEn }),
  ]);
  regionNames.delete(name);
  return (
    <ListRow
      title={name}
      description={[...regionNames].join(' · ')}
      onPress={() => onSelect(district)}
    />
  );
}
