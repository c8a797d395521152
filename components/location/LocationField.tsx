import { findDistrict, getDistanceKm } from '@jianglin/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePlacePicker, type LocateOutcome } from '@/hooks/usePlacePicker';
import { getPlaceFix, type Place } from '@/lib/place';
import { usePorts } from '@/providers/PortsProvider';
import { DistrictPickerSheet } from './DistrictPickerSheet';
import { PlaceMap } from './PlaceMap';

interface NoticeProps {
  outcome: LocateOutcome | null;
  districtCode: string;
}

function FarFixNotice({
  outcome,
  districtCode,
  messageKey,
}: NoticeProps & { messageKey: 'far' | 'mismatch' }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDistrict } = useFormat();
  const district = findDistrict(districtCode);
  if (outcome?.status !== 'found' || !district) return null;
  if (outcome.nearbyDistricts.some(({ code }) => code === districtCode)) return null;
  const message = t(`location.notices.${messageKey}`, {
    district: formatDistrict(districtCode),
    distance: formatDistance(Math.round(getDistanceKm(outcome.fix, district)), false),
  });
  return <Banner tone="info" message={message} />;
}

function PickerNotice({ outcome, districtCode }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  if (!outcome || outcome.status === 'found') {
    return <FarFixNotice outcome={outcome} districtCode={districtCode} messageKey="mismatch" />;
  }
  const settingsAction = { label: t('common.openSettings'), onPress: openSystemSettings };
  return (
    <Banner
      tone="warning"
      message={t(`location.notices.${outcome.status}`)}
      action={outcome.status === 'denied' ? settingsAction : undefined}
    />
  );
}

interface LocationFieldProps extends Pick<FieldProps, 'label' | 'error' | 'isRequired'> {
  value: Place;
  onChange: (place: Place) => void;
}

export function LocationField({ value, onChange, ...fieldProps }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistrict } = useFormat();
  const picker = usePlacePicker(value, onChange);
  const fix = getPlaceFix(value);
  const districtName = formatDistrict(value.district);

  return (
    <View className="gap-2">
      <SelectField
        {...fieldProps}
        icon={MapPin}
        value={districtName}
        placeholder={t('location.placeholder')}
        hint={value.district && !fix ? t('location.centreHint') : undefined}
        onPress={picker.openPicker}
      />
      {fix ? (
        <View>
          <PlaceMap coordinates={fix} label={districtName} />
          <View className="flex-row items-center gap-2">
            <Icon icon={LocateFixed} size={16} color="sage" />
            <Text color="slate" className="flex-1">
              {t('location.located')}
            </Text>
            <Button
              label={t('location.removeFix')}
              variant="text"
              size="small"
              onPress={() => onChange({ district: value.district, lat: null, lng: null })}
            />
          </View>
        </View>
      ) : (
        <>
          {!picker.isPickerOpen && (
            <FarFixNotice outcome={picker.outcome} districtCode={value.district} messageKey="far" />
          )}
          <Button
            label={t('location.locate')}
            icon={LocateFixed}
            variant="outline"
            size="small"
            isBusy={picker.isLocating}
            onPress={picker.locateDevice}
          />
        </>
      )}
      <DistrictPickerSheet
        isOpen={picker.isPickerOpen}
        onClose={picker.closePicker}
        onSelect={picker.selectDistrict}
        nearbyDistricts={picker.outcome?.status === 'found' ? picker.outcome.nearbyDistricts : []}
        notice={<PickerNotice outcome={picker.outcome} districtCode={value.district} />}
      />
    </View>
  );
}
