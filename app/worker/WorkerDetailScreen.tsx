import type { Review, WorkerDetail } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { BlockWorkerButton } from '@/components/moderation/BlockWorkerButton';
import { UnblockButton } from '@/components/moderation/UnblockButton';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { WorkerOverview } from '@/components/workers/WorkerOverview';
import { useMe } from '@/hooks/useMe';
import { useWorker, useWorkerReviews } from '@/hooks/useWorkers';
import type { ScreenProps } from '@/lib/navigation';

export function WorkerDetailScreen({ route, navigation }: ScreenProps<'WorkerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwnPage = useMe().id === userId;
  const workerQuery = useWorker(userId);
  const reviews = useWorkerReviews(userId);

  function renderReview(review: Review): ReactNode {
    if (isOwnPage) return <ReviewCard review={review} viewer="worker" />;
    return <ReviewCard review={review} viewer={review.isOwn ? 'author' : 'visitor'} />;
  }

  function renderHeaderAction(worker: WorkerDetail): ReactNode {
    if (worker.isBlocked) return <UnblockButton user={worker} />;
    if (!isOwnPage) return <BlockWorkerButton worker={worker} />;
    return (
      <Button
        label={t('common.edit')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('WorkerOnboarding')}
      />
    );
  }

  return (
    <AppScreen
      body="fixed"
      title={t('worker.page.title')}
      headerAction={workerQuery.data && renderHeaderAction(workerQuery.data)}
      banner={
        workerQuery.data?.isBlocked && (
          <Banner tone="warning" message={t('moderation.block.notice')} isFullWidth />
        )
      }
    >
      <QueryView
        query={workerQuery}
        skeleton={
          <View className="px-4 pt-3">
            <DetailSkeleton />
          </View>
        }
      >
        {(worker) => (
          <PagedList
            query={reviews}
            header={<WorkerOverview worker={worker} />}
            getKey={(review) => review.id}
            renderItem={renderReview}
            empty={
              <EmptyState
                title={t('worker.page.noReviewsTitle')}
                message={t('worker.page.noReviewsMessage')}
              />
            }
          />
        )}
      </QueryView>
    </AppScreen>
  );
}
