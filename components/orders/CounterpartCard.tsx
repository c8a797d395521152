import type { Order } from '@jianglin/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { WorkerIdentity } from '@/components/workers/WorkerIdentity';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTradeLookup } from '@/hooks/useCatalogue';
import { useDialer } from '@/hooks/useDialer';

/** The worker's page lists the rest. */
const SHOWN_TRADE_COUNT = 3;

function AssignedWorker({ order: { worker, tradeId } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const findTrade = useTradeLookup();
  const shownTradeIds = [...worker.tradeIds]
    .sort((first, second) => Number(second === tradeId) - Number(first === tradeId))
    .slice(0, SHOWN_TRADE_COUNT);
  const tradeCount = worker.tradeIds.length - shownTradeIds.length;

  function openWorkerPage(): void {
    navigation.navigate('WorkerDetail', { userId: worker.userId });
  }

  if (worker.isDeleted) return <WorkerIdentity worker={worker} avatarSize={56} />;
  return (
    <>
      <WorkerIdentity worker={worker} avatarSize={56} onPress={openWorkerPage} />
      <View className="flex-row flex-wrap gap-1.5">
        {shownTradeIds
          .flatMap((id) => findTrade(id) ?? [])
          .map(({ trade, name }) => (
            <Chip key={trade.id} label={name} tone="tint" />
          ))}
        {tradeCount > 0 && <Chip label={t('orders.contact.moreTrades', { tradeCount })} />}
      </View>
    </>
  );
}

function OrderCustomer({ order: { customer } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <UserAvatar name={customer.displayName} avatarUrl={customer.avatarUrl} />
      <View className="flex-1">
        <Text variant="subheading">{customer.displayName}</Text>
        <Text variant="caption" color="muted">
          {t('orders.contact.customer')}
        </Text>
      </View>
    </View>
  );
}

/** The other party, with the ways to reach them. */
export function CounterpartCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialNumber = useDialer();
  const { relay, unreadMessageCount: unreadCount } = order;
  const counterpart = order.viewerRole === 'customer' ? 'worker' : 'customer';
  const label = t(order.isChatClosed ? 'orders.contact.chatHistory' : 'orders.contact.chat');
  return (
    <Card aria-label={t(`orders.actor.${counterpart}`)} className="gap-3">
      {counterpart === 'worker' ? (
        <AssignedWorker order={order} />
      ) : (
        <OrderCustomer order={order} />
      )}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            label={label}
            aria-label={
              unreadCount > 0 ? t('common.withUnreadCount', { label, unreadCount }) : label
            }
            icon={MessageCircle}
            variant="secondary"
            onPress={() => navigation.navigate('Chat', { orderId: order.id }, { pop: true })}
          />
          <Badge count={unreadCount} className="absolute -top-1.5 right-1" />
        </View>
        {relay && (
          <View className="flex-1">
            <Button
              label={t('orders.contact.call')}
              icon={Phone}
              variant="secondary"
              onPress={() => dialNumber(relay.number, relay.extension)}
            />
          </View>
        )}
      </View>
      {relay && (
        <Text variant="caption" color="muted">
          {t('orders.contact.relayHint', { extension: relay.extension })}
        </Text>
      )}
    </Card>
  );
}
