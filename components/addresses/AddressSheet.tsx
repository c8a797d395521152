import {
  savedAddressInputSchema,
  type SavedAddress,
  type SavedAddressInput,
} from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useCreateAddress, useDeleteAddress, useUpdateAddress } from '@/hooks/useAddresses';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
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
  const confirmDiscard = useDiscardConfirmation();
  const createAddress = useCreateAddress();
  const updateAddress = useUpdateAddress();
  const deleteAddress = useDeleteAddress();
  const [isOpen, setIsOpen] = useState(true);
  const form = useContractForm(savedAddressInputSchema, {
    ...pickAddress(address ?? EMPTY_ADDRESS),
    label: address?.label ?? '',
  });
  const { isDirty, isSubmitting } = form.formState;

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsOpen(false);
  }

  async function saveAddress(body: SavedAddressInput): Promise<void> {
    if (address) await updateAddress.mutateAsync({ params: { id: address.id }, body });
    else await createAddress.mutateAsync({ body });
    playSuccessHaptic();
    setIsOpen(false);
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

  const footer = (
    <>
      <ActionButton
        label={t('common.save')}
        variant="dark"
        isBusy={isSubmitting}
        onPress={() => form.submitForm(saveAddress)}
      />
      {address && (
        <ActionButton
          label={t('customer.addresses.delete')}
          variant="destructiveText"
          hasOfflineMessage={false}
          isBusy={deleteAddress.isPending}
          onPress={() => handleDelete(address.id)}
        />
      )}
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={onClosed}
      submitCount={form.formState.submitCount}
      title={t(address ? 'customer.addresses.edit' : 'customer.addresses.add')}
      footer={footer}
    >
      <FormProvider {...form}>
        <FormAddressFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="label"
        label={t('customer.addresses.name')}
        placeholder={t('customer.addresses.namePlaceholder')}
      />
    </Sheet>
  );
}
