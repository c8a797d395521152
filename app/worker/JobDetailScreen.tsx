import type { JobDetail } from '@jianglin/contract';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { JobFacts } from '@/components/jobs/JobFacts';
import { QuoteEditor } from '@/components/jobs/QuoteEditor';
import { SentQuote } from '@/components/jobs/SentQuote';
import { SentQuoteAction } from '@/components/jobs/SentQuoteAction';
import { FlagButton } from '@/components/moderation/FlagButton';
import { NotificationReadMarker } from '@/components/notifications/NotificationReadMarker';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGoBack, useSwitchRole } from '@/hooks/useAppNavigation';
import { useJob } from '@/hooks/useJobs';
import type { ScreenProps } from '@/lib/navigation';
import { isClientError } from '@/services/api/apiError';

function canQuote({ status, response }: JobDetail): boolean {
  return status === 'open' && response?.status !== 'active';
}

function isJobUnavailable(error: unknown): boolean {
  return isClientError(error) && (error.code === 'request_not_open' || error.code === 'not_found');
}

function JobPage({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const switchRole = useSwitchRole();
  const jobQuery = useJob(requestId);
  const job = isClientError(jobQuery.error) ? undefined : jobQuery.data;

  if (job && canQuote(job)) return <QuoteEditor job={job} />;
  return (
    <AppScreen
      title={t('worker.job.title')}
      headerAction={
        job && <FlagButton subjectType="request" subjectId={job.id} onBlocked={goBack} />
      }
      footer={job && <SentQuoteAction job={job} />}
    >
      {isJobUnavailable(jobQuery.error) ? (
        <EmptyState
          icon={CircleSlash}
          tone="neutral"
          title={t('worker.job.unavailableTitle')}
          message={t('worker.job.unavailableMessage')}
          action={{ label: t('worker.job.findOthers'), onPress: () => switchRole('worker') }}
        />
      ) : (
        <QueryView query={jobQuery}>
          {(quotedJob) => (
            <>
              <SentQuote job={quotedJob} />
              <JobFacts job={quotedJob} />
            </>
          )}
        </QueryView>
      )}
    </AppScreen>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { requestId } = route.params;
  return (
    <>
      <NotificationReadMarker screen="job" requestId={requestId} />
      <JobPage requestId={requestId} />
    </>
  );
}
