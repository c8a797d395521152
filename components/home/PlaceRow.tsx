import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationBell } from '@/components/common/NotificationBell';
import { Icon } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAddresses } from '@/hooks/useAddresses';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlaceRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addresses = useAddresses().data?.items;
  const placeholder = t(addresses ? 'customer.home.addAddress' : 'customer.addresses.title');
  const text = addresses?.[0]?.addressLine ?? placeholder;
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={`${t('customer.home.address')}, ${text}`}
        onPress={() => navigation.navigate('Addresses')}
        className="flex-1 flex-row items-center gap-2"
      >
        <IconWell icon={MapPin} size={38} tone="sage" shape="circle" />
        <Text variant="label" numberOfLines={1} className="shrink">
          {text}
        </Text>
        <Icon icon={ChevronDown} size={16} color="muted" />
      </Touchable>
      <NotificationBell />
    </View>
  );
}
