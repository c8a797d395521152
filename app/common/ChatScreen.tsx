import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { Composer } from '@/components/chat/Composer';
import { ConnectionStrip } from '@/components/chat/ConnectionStrip';
import { ConversationView } from '@/components/chat/ConversationView';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/useChat';
import { useOrder } from '@/hooks/useOrders';
import type { ScreenProps } from '@/lib/navigation';
import { isClientError } from '@/services/api/apiError';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const order = useOrder(orderId).data;
  const conversation = useConversation(orderId);
  const { items, syncError } = conversation;
  const isClosed = order?.isChatClosed ?? false;
  const canWrite = !isClosed && !isClientError(syncError) && order?.viewerRole !== 'operator';
  const counterpart = order
    ? order[order.viewerRole === 'worker' ? 'customer' : 'worker']
    : { displayName: t('chat.title'), avatarUrl: null };

  // Not AppScreen: the connection strip replaces its offline banner.
  return (
    <Screen
      body="fixed"
      background="wash"
      header={<ChatHeader orderId={orderId} order={order} counterpart={counterpart} />}
      banner={canWrite && <ConnectionStrip isOutdated={syncError !== null && items.length > 0} />}
      footer={
        isClosed ? (
          <InfoRow icon={Lock} text={t('chat.closed')} />
        ) : (
          canWrite && <Composer orderId={orderId} order={order} />
        )
      }
    >
      <ConversationView
        orderId={orderId}
        conversation={conversation}
        canWrite={canWrite}
        counterpart={counterpart}
        counterpartReadSequence={order?.counterpartReadSequence ?? 0}
      />
    </Screen>
  );
}
