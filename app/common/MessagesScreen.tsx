import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyMessagesIllustration } from '@/components/brand/EmptyMessagesIllustration';
import { ThreadCard } from '@/components/chat/ThreadCard';
import { AppScreen } from '@/components/common/AppScreen';
import { NotificationBell } from '@/components/common/NotificationBell';
import { PagedList } from '@/components/common/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useThreads } from '@/hooks/useChat';
import { useActiveRole } from '@/hooks/useMe';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const threadsQuery = useThreads();
  const openTab = useOpenTab();
  const role = useActiveRole() === 'worker' ? 'worker' : 'customer';
  return (
    <AppScreen
      title={t('common.tabs.Messages')}
      isTab
      body="fixed"
      headerAction={<NotificationBell />}
    >
      <PagedList
        query={threadsQuery}
        getKey={(thread) => thread.orderId}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyState
            illustration={<EmptyMessagesIllustration />}
            title={t('chat.threads.emptyTitle')}
            message={t(`chat.threads.emptyMessage.${role}`)}
            action={{
              label: t(`chat.threads.emptyAction.${role}`),
              onPress: () => openTab(role === 'worker' ? 'JobFeed' : 'MyRequests'),
            }}
          />
        }
      />
    </AppScreen>
  );
}
