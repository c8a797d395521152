import type { JobDetail } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { FlagButton } from '@/components/moderation/FlagButton';
import { Banner } from '@/components/ui/Banner';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useQuoteForm } from '@/hooks/useQuoteForm';
import { JobFacts } from './JobFacts';
import { QuoteBar } from './QuoteBar';
import { QuoteDetailsFields } from './QuoteDetailsFields';
import { ResumeButton } from './ResumeButton';

/** Job Detail while the worker may quote. The form spans the page's body and its footer. */
export function QuoteEditor({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const goBack = useGoBack();
  const isPaused = useMe().worker?.isPaused;
  const form = useQuoteForm(job);
  const releaseGuard = useDiscardGuard(form.isDirty);

  function handleBlocked(): void {
    releaseGuard();
    goBack();
  }

  return (
    <AppScreen
      title={t('worker.job.title')}
      headerAction={
        <FlagButton subjectType="request" subjectId={job.id} onBlocked={handleBlocked} />
      }
      footer={isPaused ? <ResumeButton /> : <QuoteBar form={form} />}
    >
      {job.response && (
        <Banner
          tone="info"
          message={t('worker.quote.withdrawnNotice', {
            amount: formatMoney(job.response.quoteCny),
          })}
        />
      )}
      <JobFacts job={job} />
      <QuoteDetailsFields form={form} />
    </AppScreen>
  );
}
