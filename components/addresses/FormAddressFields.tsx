import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LocationField } from '@/components/location/LocationField';
import { TextField } from '@/components/ui/TextField';
import type { Address } from '@/lib/address';
import type { Place } from '@/lib/place';

/** Binds `district`, `lat`, `lng` and `addressLine` of the enclosing FormProvider. */
export function FormAddressFields(): ReactNode {
  const { t } = useTranslation();
  const district = useController<Address, 'district'>({ name: 'district' });
  const lat = useController<Address, 'lat'>({ name: 'lat' });
  const lng = useController<Address, 'lng'>({ name: 'lng', rules: { deps: 'lat' } });
  const line = useController<Address, 'addressLine'>({ name: 'addressLine' });
  const { ref: lineRef, value: lineText, onChange: setLineText } = line.field;
  // The street line that the fix belongs to. Text may be appended to it, such as a flat number;
  // any other change may name another place, so it removes the fix.
  const [pinnedLine, setPinnedLine] = useState(lineText);
  const [wasPinRemoved, setWasPinRemoved] = useState(false);

  function handlePlaceChange(place: Place): void {
    district.field.onChange(place.district);
    lat.field.onChange(place.lat);
    lng.field.onChange(place.lng);
    setPinnedLine(lineText);
    setWasPinRemoved(false);
  }

  function handleLineChange(text: string): void {
    setLineText(text);
    if (lat.field.value === null || text.startsWith(pinnedLine.trimEnd())) return;
    lat.field.onChange(null);
    lng.field.onChange(null);
    setWasPinRemoved(true);
  }

  return (
    <>
      <LocationField
        label={t('customer.address.district')}
        isRequired
        value={{ district: district.field.value, lat: lat.field.value, lng: lng.field.value }}
        onChange={handlePlaceChange}
        error={(district.fieldState.error ?? lat.fieldState.error ?? lng.fieldState.error)?.message}
      />
      <TextField
        ref={lineRef}
        label={t('customer.address.line')}
        isRequired
        placeholder={t('customer.address.linePlaceholder')}
        hint={t(wasPinRemoved ? 'customer.address.pinRemoved' : 'customer.address.privacy')}
        autoComplete="street-address"
        value={lineText}
        onChangeText={handleLineChange}
        onBlur={() => setPinnedLine(lineText)}
        error={line.fieldState.error?.message}
      />
    </>
  );
}
