import {
  savedAddressInputSchema,
  type SavedAddress,
  type SavedAddressInput,
} from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { useCreateAddress, useDeleteAddress, useUpdateAddress } from '@/hooks/useAddresses';
import { useContractForm } from '@/hooks/useContractForm';
import { EMPTY_ADDRESS, pickAddress } from '@/lib/address';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/providers/DialogProvider';
import { FormAddressFields } from './FormAddressFields';

interface AddressSheetProps {
  /** Absent for a new address. */
  address?: SavedAddress;
  onClosed: () => void;
}

/** Opens on mount. Unmount it in `onClosed`. */
export function AddressSheet({ address, onClosed }: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const createAddress = useCreateAddress();
  const updateAddress = useUpdateAddress();
  const deleteAddress = useDeleteAddress();
  const [isOpen, setIsOpen] = useState(true);
  const form = useContractForm(savedAddressInputSchema, {
    ...pickAddress(address ?? EMPTY_ADDRESS),
    label: address?.label ?? '',
  });

  async function saveAddress(body: SavedAddressInput): Promise<void> {
    if (address) await updateAddress.mutateAsync({ params: { id: address.id }, body });
    else await createAddress.mutateAsync({ body });
    playSuccessHaptic();
  }

  async function handleDelete(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customer.addresses.deleteTitle'),
      message: t('customer.addresses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      deleteAddress.mutate({ params: { id } }, { onSuccess: () => setIsOpen(false) });
  }

  const deleteButton = address && (
    <ActionButton
      label={t('customer.addresses.delete')}
      variant="destructiveText"
      hasOfflineMessage={false}
      isBusy={deleteAddress.isPending}
      onPress={() => handleDelete(address.id)}
    />
  );

  return (
    <FormSheet
      form={form}
      title={t(address ? 'customer.addresses.edit' : 'customer.addresses.add')}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      submitLabel={t('common.save')}
      submitVariant="dark"
      onSubmit={saveAddress}
      secondaryAction={deleteButton}
    >
      <FormAddressFields />
      <FormTextField
        control={form.control}
        name="label"
        label={t('customer.addresses.name')}
        placeholder={t('customer.addresses.namePlaceholder')}
      />
    </FormSheet>
  );
}
