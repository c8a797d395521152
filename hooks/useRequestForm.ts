import {
  createSlotEndCheck,
  LIMITS,
  requestInputSchema,
  type RequestInput,
  type SavedAddress,
} from '@jianglin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { findSavedAddress, pickAddress } from '@/lib/address';
import { playSuccessHaptic } from '@/lib/haptics';
import { clearEndedSlot, type RequestValues } from '@/lib/requestDraft';
import { useToast } from '@/providers/ToastProvider';
import { getServerNow } from '@/services/serverClock';
import { useAddresses, useCreateAddress } from './useAddresses';
import { useContractForm, type ContractForm } from './useContractForm';

const requestFormSchema = requestInputSchema.superRefine(createSlotEndCheck(getServerNow));

/** A `saved` address comes from the address book, a `new` one joins it, and a `oneOff` does not. */
export type AddressMode = 'saved' | 'new' | 'oneOff';

export interface RequestFormState {
  form: ContractForm<z.input<typeof requestFormSchema>, RequestInput>;
  savedAddresses: readonly SavedAddress[];
  canSaveAddress: boolean;
  addressMode: AddressMode;
  setAddressMode: (addressMode: AddressMode) => void;
  /** Call once the server has accepted `body`. Plays the haptic and saves a new address. */
  handleSent: (body: RequestInput) => void;
}

/** `unsavedMode` applies when the address of `initialValues` is not in the address book. */
export function useRequestForm(
  initialValues: RequestValues,
  unsavedMode: AddressMode,
): RequestFormState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const savedAddresses = useAddresses().data?.items ?? [];
  const createAddress = useCreateAddress();
  const form = useContractForm(requestFormSchema, clearEndedSlot(initialValues, getServerNow()));
  const [addressMode, setAddressMode] = useState(
    findSavedAddress(savedAddresses, initialValues) ? 'saved' : unsavedMode,
  );
  const canSaveAddress = savedAddresses.length < LIMITS.savedAddressCount;

  return {
    form,
    savedAddresses,
    canSaveAddress,
    addressMode,
    setAddressMode,
    handleSent(body) {
      playSuccessHaptic();
      if (addressMode !== 'new' || !canSaveAddress) return;
      // The screen closes next, and `mutate` reports no error after an unmount.
      createAddress
        .mutateAsync({ body: pickAddress(body) })
        .catch(() => showToast({ tone: 'warning', message: t('customer.address.saveFailed') }));
    },
  };
}
