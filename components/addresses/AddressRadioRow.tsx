import type { SavedAddress } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { RadioRow } from '@/components/ui/RadioRow';
import { useFormat } from '@/hooks/useFormat';

interface AddressRadioRowProps {
  address: SavedAddress;
  isSelected: boolean;
  onPress: () => void;
}

export function AddressRadioRow({ address, ...radioProps }: AddressRadioRowProps): ReactNode {
  const { formatDistrict } = useFormat();
  const details = [address.label, formatDistrict(address.district)].filter(Boolean);
  return <RadioRow label={address.addressLine} description={details.join(' · ')} {...radioProps} />;
}
