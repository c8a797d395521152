import type { RequestDetail } from '@jianglin/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryScreen } from '@/components/common/QueryScreen';
import { NotificationReadMarker } from '@/components/notifications/NotificationReadMarker';
import { PriceGuide } from '@/components/pricing/PriceGuide';
import { ReceivedQuotes } from '@/components/quotes/ReceivedQuotes';
import { HotlinePrompt } from '@/components/requests/HotlinePrompt';
import { OpenRequestActions } from '@/components/requests/OpenRequestActions';
import { RepublishButton } from '@/components/requests/RepublishButton';
import { RequestFacts } from '@/components/requests/RequestFacts';
import { RequestStatusPanel } from '@/components/requests/RequestStatusPanel';
import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRequest } from '@/hooks/useRequests';
import type { ScreenProps } from '@/lib/navigation';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestQuery = useRequest(route.params.requestId);
  const title = t('requests.detail.title');

  function renderFooter({ id, status, order }: RequestDetail): ReactNode {
    if (status === 'open') return null;
    if (!order) return <RepublishButton requestId={id} />;
    return (
      <Button
        label={t('requests.detail.viewOrder')}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }

  function renderRequest(request: RequestDetail): ReactNode {
    const isOpen = request.status === 'open';
    const hasQuotes = request.responses.length > 0;
    return (
      <AppScreen title={title} footer={renderFooter(request)}>
        <NotificationReadMarker screen="request" requestId={request.id} />
        <View className="gap-3">
          <RequestStatusPanel request={request} />
          {isOpen && !hasQuotes && (
            <>
              <HotlinePrompt request={request} />
              <InfoRow icon={BellRing} text={t('requests.quotes.waiting')} />
            </>
          )}
          {isOpen && <PriceGuide tradeId={request.tradeId} district={request.district} />}
        </View>
        {hasQuotes && <ReceivedQuotes request={request} />}
        <Section title={t('requests.detail.factsTitle')}>
          <RequestFacts request={request} />
          {isOpen && <OpenRequestActions request={request} />}
        </Section>
      </AppScreen>
    );
  }

  return (
    <QueryScreen title={title} query={requestQuery}>
      {renderRequest}
    </QueryScreen>
  );
}
