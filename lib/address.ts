import type { SavedAddress } from '@jianglin/contract';
import type { Place } from './place';

export interface Address extends Place {
  addressLine: string;
}

export const EMPTY_ADDRESS: Address = { addressLine: '', district: '', lat: null, lng: null };

export function pickAddress({ addressLine, district, lat, lng }: Address): Address {
  return { addressLine, district, lat, lng };
}

export function findSavedAddress(
  savedAddresses: readonly SavedAddress[],
  { addressLine, district }: Pick<Address, 'addressLine' | 'district'>,
): SavedAddress | undefined {
  return savedAddresses.find(
    (saved) => saved.addressLine === addressLine && saved.district === district,
  );
}
