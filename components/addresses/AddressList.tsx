import type { SavedAddress } from '@jianglin/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUpdateAddress } from '@/hooks/useAddresses';
import { AddressRadioRow } from './AddressRadioRow';

interface AddressListProps {
  /** Last used first. */
  addresses: readonly SavedAddress[];
  onEdit: (address: SavedAddress) => void;
}

export function AddressList({ addresses, onEdit }: AddressListProps): ReactNode {
  const { t } = useTranslation();
  const updateAddress = useUpdateAddress();
  const selectedId = updateAddress.isPending
    ? updateAddress.variables?.params.id
    : addresses[0]?.id;
  // IDs sort by creation time, so a row does not move when it is selected.
  const sortedAddresses = [...addresses].sort((first, second) => (first.id < second.id ? -1 : 1));

  function selectAddress({ id, ...body }: SavedAddress): void {
    if (id !== selectedId) updateAddress.mutate({ params: { id }, body });
  }

  return (
    <View className="gap-3">
      <Text color="muted">{t('customer.addresses.hint')}</Text>
      {sortedAddresses.map((address) => (
        <View key={address.id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <AddressRadioRow
              address={address}
              isSelected={address.id === selectedId}
              onPress={() => selectAddress(address)}
            />
          </View>
          <IconButton
            icon={Pencil}
            label={t('customer.addresses.editLabel', { name: address.addressLine })}
            onPress={() => onEdit(address)}
          />
        </View>
      ))}
    </View>
  );
}
