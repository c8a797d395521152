import { ERRORS, LIMITS, type SavedAddress } from '@jianglin/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressList } from '@/components/addresses/AddressList';
import { AddressSheet } from '@/components/addresses/AddressSheet';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { Banner } from '@/components/ui/Banner';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddresses } from '@/hooks/useAddresses';
import { usePreferences } from '@/providers/PreferencesProvider';

export function AddressesScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const addressQuery = useAddresses();
  const [openSheet, setOpenSheet] = useState<{ address?: SavedAddress } | null>(null);
  const isFull = (addressQuery.data?.items.length ?? 0) >= LIMITS.savedAddressCount;

  const footer = isFull ? (
    <Banner tone="info" message={ERRORS.saved_address_limit[language]} />
  ) : (
    <ActionButton
      label={t('customer.addresses.add')}
      icon={Plus}
      onPress={() => setOpenSheet({})}
    />
  );
  return (
    <AppScreen title={t('customer.addresses.title')} footer={footer}>
      <QueryView query={addressQuery} skeleton={<CardListSkeleton count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <AddressList addresses={items} onEdit={(address) => setOpenSheet({ address })} />
          ) : (
            <EmptyState
              icon={MapPin}
              title={t('customer.addresses.emptyTitle')}
              message={t('customer.addresses.emptyMessage')}
            />
          )
        }
      </QueryView>
      {openSheet && (
        <AddressSheet address={openSheet.address} onClosed={() => setOpenSheet(null)} />
      )}
    </AppScreen>
  );
}
