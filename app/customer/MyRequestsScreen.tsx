import type { ListTab } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyOrdersIllustration } from '@/components/brand/EmptyOrdersIllustration';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { RefreshButton } from '@/components/common/RefreshButton';
import { ListTabs } from '@/components/requests/ListTabs';
import { RequestCard } from '@/components/requests/RequestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRequests } from '@/hooks/useRequests';

export function MyRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<ListTab>('active');
  const requestsQuery = useRequests(tab);
  const postAction = {
    label: t('requests.list.post'),
    onPress: () => navigation.navigate('PostRequest'),
  };
  return (
    <AppScreen
      title={t('common.tabs.MyRequests')}
      headerAction={<RefreshButton onRefresh={requestsQuery.refetch} />}
      body="fixed"
      isTab
    >
      <ListTabs value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        query={requestsQuery}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestCard request={request} />}
        empty={
          <EmptyState
            illustration={<EmptyOrdersIllustration />}
            title={t(`requests.list.empty.${tab}.title`)}
            message={t(`requests.list.empty.${tab}.message`)}
            action={tab === 'active' ? postAction : undefined}
          />
        }
      />
    </AppScreen>
  );
}
