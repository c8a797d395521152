import { findDistrict, LIMITS } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationField } from '@/components/location/LocationField';
import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { getPlaceCoordinates, type Place } from '@/lib/place';
import type { ProfileValues } from '@/lib/workerProfileForm';

const RADIUS_STEP_KM = 5;

export function BaseField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  const { field: districtField } = useController({ control, name: 'baseDistrict' });
  const { field: latField, fieldState: latState } = useController({ control, name: 'baseLat' });
  const { field: lngField, fieldState: lngState } = useController({ control, name: 'baseLng' });
  const district = districtField.value ?? '';
  // The profile always stores coordinates; those of the district's centre are not a device fix.
  const centre = findDistrict(district);
  const isCentre = latField.value === centre?.lat && lngField.value === centre.lng;
  const fix = isCentre ? { lat: null, lng: null } : { lat: latField.value, lng: lngField.value };

  function handleChange(place: Place): void {
    const coordinates = getPlaceCoordinates(place);
    districtField.onChange(place.district || null);
    latField.onChange(coordinates?.lat ?? null);
    lngField.onChange(coordinates?.lng ?? null);
  }

  return (
    <View className="gap-2">
      <LocationField
        label={t('worker.onboarding.base')}
        value={{ district, ...fix }}
        onChange={handleChange}
        error={(latState.error ?? lngState.error)?.message}
        isRequired
      />
      <Text variant="caption" color="muted">
        {t('worker.onboarding.baseHint')}
      </Text>
    </View>
  );
}

export function RadiusField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileValues, 'radiusKm'>({ name: 'radiusKm' });
  const { value: radiusKm, onChange } = field;
  return (
    <Field label={t('worker.onboarding.radius')} error={fieldState.error?.message}>
      <Stepper
        {...LIMITS.radiusKm}
        label={t('worker.onboarding.radius')}
        step={RADIUS_STEP_KM}
        value={radiusKm}
        valueText={t('worker.onboarding.radiusValue', { radiusKm })}
        onChange={onChange}
      />
    </Field>
  );
}
