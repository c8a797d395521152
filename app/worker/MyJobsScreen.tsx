import type { ListTab } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyOrdersIllustration } from '@/components/brand/EmptyOrdersIllustration';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { RefreshButton } from '@/components/common/RefreshButton';
import { MyJobCard } from '@/components/jobs/MyJobCard';
import { ListTabs } from '@/components/requests/ListTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useJobs } from '@/hooks/useJobs';

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [tab, setTab] = useState<ListTab>('active');
  const jobs = useJobs(tab);
  const findJobsAction = { label: t('worker.myJobs.findJobs'), onPress: () => openTab('JobFeed') };
  return (
    <AppScreen
      isTab
      body="fixed"
      title={t('common.tabs.MyJobs')}
      headerAction={<RefreshButton onRefresh={jobs.refetch} />}
    >
      <ListTabs value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        query={jobs}
        getKey={(job) => job.id}
        renderItem={(job) => <MyJobCard job={job} />}
        empty={
          <EmptyState
            illustration={<EmptyOrdersIllustration />}
            title={t(`worker.myJobs.empty.${tab}.title`)}
            message={t(`worker.myJobs.empty.${tab}.message`)}
            action={tab === 'active' ? findJobsAction : undefined}
          />
        }
      />
    </AppScreen>
  );
}
