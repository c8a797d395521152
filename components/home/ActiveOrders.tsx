import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestCard } from '@/components/requests/RequestCard';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonRow } from '@/components/ui/Skeleton';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequests } from '@/hooks/useRequests';
import { sortRequestsByPriority } from '@/lib/requestPriority';

const MAX_CARD_COUNT = 2;

/** Its other states take one row each, so that the services stay in view. */
export function ActiveOrders(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const { data: requests, isLoading, refetch } = useRequests('active');

  if (isLoading) {
    return (
      <Card>
        <Skeleton>
          <SkeletonRow />
        </Skeleton>
      </Card>
    );
  }
  if (!requests) {
    return (
      <Banner
        tone="info"
        message={t('customer.home.ordersUnavailable')}
        action={isOnline ? { label: t('common.ui.retry'), onPress: refetch } : undefined}
      />
    );
  }
  if (requests.length === 0) {
    return (
      <Card className="flex-row items-center gap-3">
        <IconWell icon={ClipboardList} tone="neutral" shape="circle" />
        <RowText
          title={t('customer.home.noOrders')}
          description={t('customer.home.noOrdersHint')}
        />
      </Card>
    );
  }

  const shownRequests = sortRequestsByPriority(requests).slice(0, MAX_CARD_COUNT);
  return (
    <Section
      title={t('customer.home.activeOrders')}
      action={{ label: t('customer.home.seeAll'), onPress: () => openTab('MyRequests') }}
    >
      {shownRequests.map((request) => (
        <RequestCard key={request.id} request={request} isCompact />
      ))}
    </Section>
  );
}
