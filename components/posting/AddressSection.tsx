import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressRadioRow } from '@/components/addresses/AddressRadioRow';
import { FormAddressFields } from '@/components/addresses/FormAddressFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field } from '@/components/ui/Field';
import { IconWell } from '@/components/ui/IconWell';
import { RowText } from '@/components/ui/RowText';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import type { AddressMode, RequestFormState } from '@/hooks/useRequestForm';
import { EMPTY_ADDRESS, findSavedAddress, type Address } from '@/lib/address';
import { useUiSettings } from '@/lib/uiSettings';

export const ADDRESS_FIELD_NAMES = ['district', 'lat', 'lng', 'addressLine'] as const;

type AddressSectionProps = Pick<
  RequestFormState,
  'savedAddresses' | 'canSaveAddress' | 'addressMode' | 'setAddressMode'
>;

export function AddressSection({
  savedAddresses,
  canSaveAddress,
  addressMode,
  setAddressMode,
}: AddressSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistrict } = useFormat();
  const { isLargeText } = useUiSettings();
  const { setValue, clearErrors } = useFormContext<Address>();
  const [addressLine, district] = useWatch<Address, ['addressLine', 'district']>({
    name: ['addressLine', 'district'],
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedAddress = findSavedAddress(savedAddresses, { addressLine, district });

  function selectAddress(address: Address, nextMode: AddressMode): void {
    for (const name of ADDRESS_FIELD_NAMES) setValue(name, address[name], { shouldDirty: true });
    clearErrors(ADDRESS_FIELD_NAMES);
    setAddressMode(nextMode);
    setIsSheetOpen(false);
  }

  const savedAddressCard = (
    <Field label={t('customer.address.label')} isRequired hint={t('customer.address.privacy')}>
      <Card variant="tint" className="flex-row items-center gap-3">
        {!isLargeText && <IconWell icon={MapPin} size={32} tone="white" shape="circle" />}
        <RowText
          title={addressLine}
          description={[selectedAddress?.label, formatDistrict(district)]
            .filter(Boolean)
            .join(' · ')}
        />
        <Button
          label={t('customer.address.change')}
          aria-label={t('customer.address.changeLabel')}
          variant="text"
          size="small"
          className="-mx-2"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
    </Field>
  );

  const newAddressFields = (
    <>
      <FormAddressFields />
      {canSaveAddress && (
        <View className="-my-2">
          <CheckboxRow
            label={t('customer.address.save')}
            isChecked={addressMode === 'new'}
            onChange={(isChecked) => setAddressMode(isChecked ? 'new' : 'oneOff')}
          />
        </View>
      )}
      {savedAddresses.length > 0 && (
        <Button
          label={t('customer.address.choose')}
          variant="secondary"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </>
  );

  const newAddressButton = (
    <Button
      label={t('customer.address.useNew')}
      icon={Plus}
      variant="outline"
      onPress={() => selectAddress(EMPTY_ADDRESS, 'new')}
    />
  );

  return (
    <>
      {addressMode === 'saved' ? savedAddressCard : newAddressFields}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('customer.address.choose')}
        footer={addressMode === 'saved' && newAddressButton}
      >
        <View role="radiogroup" aria-label={t('customer.addresses.title')} className="gap-2">
          {savedAddresses.map((address) => (
            <AddressRadioRow
              key={address.id}
              address={address}
              isSelected={address === selectedAddress}
              onPress={() => selectAddress(address, 'saved')}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
