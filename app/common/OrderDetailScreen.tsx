import { listOrderTransitions } from '@jianglin/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppScreen } from '@/components/common/AppScreen';
import { NotificationReadMarker } from '@/components/notifications/NotificationReadMarker';
import { CompletedOrderActions } from '@/components/orders/CompletedOrderActions';
import { OrderSections } from '@/components/orders/OrderSections';
import { PartyOrderScreen } from '@/components/orders/PartyOrderScreen';
import { TransitionButtons } from '@/components/orders/TransitionButtons';
import { TransitionSheets } from '@/components/orders/TransitionSheets';
import { RepublishButton } from '@/components/requests/RepublishButton';
import { IconButton } from '@/components/ui/IconButton';
import { useShareJobRecord } from '@/hooks/useJobRecord';
import { useOrderTransitions } from '@/hooks/useOrderTransitions';
import type { ScreenProps } from '@/lib/navigation';
import { findOpenChange } from '@/lib/orderHistory';
import type { PartyOrder } from '@/lib/partyOrder';

function OrderDetail({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const transitions = useOrderTransitions(order);
  const shareJobRecord = useShareJobRecord(order);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { status, viewerRole } = order;
  const openChangeId = findOpenChange(order)?.id;
  const choices = listOrderTransitions(status, viewerRole);
  // Cancelling stays at the end of the page, away from the pinned main action.
  const cancelChoices = choices.filter(({ action }) => action === 'cancel');
  const pinnedChoices = choices.filter(({ action }) => action !== 'cancel');

  // A new status or proposal is drawn at the top of the page.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [status, openChangeId]);

  function renderFooter(): ReactNode {
    if (pinnedChoices.length > 0) {
      return <TransitionButtons choices={pinnedChoices} transitions={transitions} />;
    }
    if (viewerRole !== 'customer') return null;
    if (status === 'cancelled') return <RepublishButton requestId={order.requestId} />;
    return status === 'completed' && <CompletedOrderActions order={order} />;
  }

  return (
    <AppScreen
      title={t('orders.detail.title')}
      headerAction={
        status === 'completed' && (
          <IconButton icon={Share2} label={t('orders.record.share')} onPress={shareJobRecord} />
        )
      }
      footer={renderFooter()}
      scrollRef={scrollRef}
    >
      <NotificationReadMarker screen="order" requestId={order.requestId} />
      <OrderSections order={order} />
      <TransitionButtons choices={cancelChoices} transitions={transitions} />
      <TransitionSheets order={order} transitions={transitions} />
    </AppScreen>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PartyOrderScreen title={t('orders.detail.title')} orderId={route.params.orderId}>
      {(order) => <OrderDetail order={order} />}
    </PartyOrderScreen>
  );
}
