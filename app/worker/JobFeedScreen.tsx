import type { WorkerProfile } from '@jianglin/contract';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNearbyIllustration } from '@/components/brand/EmptyNearbyIllustration';
import { AppScreen } from '@/components/common/AppScreen';
import { NotificationBell } from '@/components/common/NotificationBell';
import { PagedList } from '@/components/common/PagedList';
import { RefreshButton } from '@/components/common/RefreshButton';
import { FeedCard } from '@/components/jobs/FeedCard';
import { FeedHero } from '@/components/jobs/FeedHero';
import { ResumeButton } from '@/components/jobs/ResumeButton';
import { NotificationReadMarker } from '@/components/notifications/NotificationReadMarker';
import { VerificationNotice } from '@/components/onboarding/VerificationNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeed } from '@/hooks/useFeed';
import { useFeedSummary, useStandingQuotes } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';

function FeedHeader({ leading }: { leading?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader title={t('common.tabs.JobFeed')} leading={leading} trailing={<NotificationBell />} />
  );
}

function ActiveFeed({ profile }: { profile: WorkerProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feed = useFeed();
  const summary = useFeedSummary();
  const quotesByJobId = useStandingQuotes();
  const count = summary.data?.jobCount;
  const heading = count ? t('worker.feed.jobCount', { count }) : t('worker.feed.heading');

  function refreshFeed(): Promise<unknown> {
    return Promise.all([feed.refetch(), summary.refetch()]);
  }

  return (
    <AppScreen
      isTab
      body="fixed"
      header={<FeedHeader leading={<RefreshButton onRefresh={refreshFeed} />} />}
    >
      <PagedList
        query={feed}
        onRefresh={refreshFeed}
        header={<FeedHero profile={profile} heading={heading} />}
        getKey={(job) => job.id}
        renderItem={(job) => <FeedCard job={job} quoteCny={quotesByJobId.get(job.id)} />}
        empty={
          <EmptyState
            illustration={<EmptyNearbyIllustration />}
            title={t('worker.feed.emptyTitle')}
            message={t('worker.feed.emptyMessage')}
            action={{
              label: t('worker.feed.emptyAction'),
              onPress: () => navigation.navigate('WorkerOnboarding'),
            }}
          />
        }
      />
    </AppScreen>
  );
}

function PausedFeed({ profile }: { profile: WorkerProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen isTab header={<FeedHeader />} footer={<ResumeButton />} contentClassName="px-4 pt-3">
      <FeedHero profile={profile} heading={t('worker.feed.pausedHeading')} />
      <EmptyState
        icon={Coffee}
        title={t('worker.feed.pausedTitle')}
        message={t('worker.feed.pausedMessage')}
      />
    </AppScreen>
  );
}

function FeedPage(): ReactNode {
  const { worker: profile } = useMe();
  if (profile?.verification === 'verified') {
    return profile.isPaused ? <PausedFeed profile={profile} /> : <ActiveFeed profile={profile} />;
  }
  return (
    <AppScreen isTab header={<FeedHeader />} contentClassName="gap-4 px-4 pb-2">
      <VerificationNotice
        status={profile?.verification ?? 'missing'}
        reason={profile?.rejectReason}
      />
    </AppScreen>
  );
}

export function JobFeedScreen(): ReactNode {
  return (
    <>
      <NotificationReadMarker screen="feed" />
      <FeedPage />
    </>
  );
}
