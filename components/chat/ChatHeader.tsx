import type { Order } from '@jianglin/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation, useGoBack } from '@/hooks/useAppNavigation';
import { useTrade } from '@/hooks/useCatalogue';
import { useDialer } from '@/hooks/useDialer';
import { useFormat } from '@/hooks/useFormat';

interface ChatHeaderProps {
  orderId: string;
  /** Undefined while it loads; the header has the same height either way. */
  order: Order | undefined;
  counterpart: Order['customer'];
}

export function ChatHeader({ orderId, order, counterpart }: ChatHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const dialNumber = useDialer();
  const trade = useTrade(order?.tradeId);
  const relay = order?.relay;
  return (
    <>
      <Header
        title={counterpart.displayName}
        subtitle={trade?.name}
        onBack={goBack}
        leading={
          order && (
            <UserAvatar
              name={counterpart.displayName}
              avatarUrl={counterpart.avatarUrl}
              size={42}
            />
          )
        }
        action={
          relay && (
            <IconButton
              icon={Phone}
              variant="tint"
              label={t('chat.call')}
              onPress={() => dialNumber(relay.number, relay.extension)}
            />
          )
        }
      />
      <Touchable
        onPress={() => navigation.navigate('OrderDetail', { orderId }, { pop: true })}
        className="flex-row items-center gap-2 border-y border-border px-4 py-1"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          {order && <OrderStatusChip status={order.status} />}
          {order && <Text variant="label">{formatMoney(order.priceCny)}</Text>}
        </View>
        <View className="flex-row items-center">
          <Text weight="medium" color="sage">
            {t('chat.viewOrder')}
          </Text>
          <Icon icon={ChevronRight} size={16} color="sage" />
        </View>
      </Touchable>
    </>
  );
}
