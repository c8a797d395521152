import { getChinaDate } from '@jianglin/contract';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { InboxFilters } from '@/components/notifications/InboxFilters';
import { InboxSummary } from '@/components/notifications/InboxSummary';
import { NoticeRow } from '@/components/notifications/NoticeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInbox, type InboxFilter } from '@/hooks/useInbox';
import type { InboxNotice } from '@/lib/inboxNotices';

function getNoticeDate(notice: InboxNotice | undefined): string | undefined {
  return notice && getChinaDate(notice.latest.createdAt);
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [isManaging, setIsManaging] = useState(false);
  const { query, notices, openNotice, dismissNotice } = useInbox(filter);
  const isInboxEmpty = filter === 'all' && notices?.length === 0;

  const headerActions = (
    <View className="flex-row">
      {!isInboxEmpty && (
        <IconButton
          icon={isManaging ? Check : ListChecks}
          variant={isManaging ? 'sage' : 'plain'}
          label={t(isManaging ? 'common.done' : 'notifications.manage')}
          onPress={() => setIsManaging(!isManaging)}
        />
      )}
      <IconButton
        icon={Settings}
        variant="plain"
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </View>
  );
  const emptyState = isInboxEmpty ? (
    <EmptyState
      icon={Bell}
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
    />
  ) : (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyFilter.title')}
      action={{ label: t('notifications.emptyFilter.action'), onPress: () => setFilter('all') }}
    />
  );

  return (
    <AppScreen title={t('common.notifications')} body="fixed" headerAction={headerActions}>
      <PagedList
        query={{ ...query, data: notices }}
        getKey={(notice) => notice.latest.id}
        header={
          !isInboxEmpty && (
            <>
              <InboxSummary />
              <InboxFilters value={filter} onChange={setFilter} />
            </>
          )
        }
        renderItem={(notice, previousNotice) => (
          <NoticeRow
            notice={notice}
            isDayStart={getNoticeDate(notice) !== getNoticeDate(previousNotice)}
            isManaging={isManaging}
            onOpen={openNotice}
            onDismiss={dismissNotice}
          />
        )}
        empty={emptyState}
      />
    </AppScreen>
  );
}
