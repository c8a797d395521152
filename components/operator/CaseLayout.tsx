import { ERRORS } from '@jianglin/contract';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useCaseFlow } from '@/hooks/useCaseFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CaseQuery } from '@/hooks/useListedCase';
import { useQueueCounts } from '@/hooks/useOperator';
import { usePreferences } from '@/providers/PreferencesProvider';
import { isClientError } from '@/services/api/apiError';
import type { QueueEntry } from '@/services/operatorQueue';
import { DecisionBar, type Decision } from './DecisionBar';

interface CaseLayoutProps<Case> {
  title: string;
  query: CaseQuery<Case>;
  /** Set when the case was opened from a queue. */
  entry: QueueEntry | undefined;
  /** The case has left its queue since it was opened. */
  isDecided: boolean;
  isOwnCase?: boolean;
  listDecisions: (data: Case) => Decision[];
  children: (data: Case) => ReactNode;
}

/** The frame of every case: the evidence scrolls, and the decisions are pinned under it. */
export function CaseLayout<Case>({
  title,
  query,
  entry,
  isDecided,
  isOwnCase = false,
  listDecisions,
  children,
}: CaseLayoutProps<Case>): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { data: queueCounts } = useQueueCounts();
  const isOnline = useIsOnline();
  const goBack = useGoBack();
  const flow = useCaseFlow(entry);
  const caseCount = entry && queueCounts?.[entry.queue];
  const decisions = query.data && !isClientError(query.error) ? listDecisions(query.data) : null;

  function getNotice(): string | undefined {
    if (isDecided) return ERRORS.already_decided[language];
    if (isOwnCase) return ERRORS.own_case[language];
    return decisions?.length === 0 ? t('operator.case.noDecision') : undefined;
  }

  const skipButton = entry && (
    <Button
      label={t('operator.case.skip')}
      variant="text"
      size="small"
      isDisabled={flow.isBusy || !isOnline}
      onPress={flow.openNextCase}
      className="-mr-3"
    />
  );

  return (
    <AppScreen
      header={
        <Header
          title={title}
          subtitle={caseCount ? t('operator.case.waitingCount', { caseCount }) : undefined}
          onBack={goBack}
          action={skipButton}
        />
      }
      footer={
        decisions && (
          <DecisionBar
            flow={flow}
            decisions={decisions}
            notice={getNotice()}
            isQueued={entry !== undefined}
          />
        )
      }
      contentClassName="gap-4 px-4 pb-8 pt-2"
    >
      <QueryView query={query}>
        {(data) =>
          data ? (
            children(data)
          ) : (
            <EmptyState icon={CircleCheckBig} title={ERRORS.already_decided[language]} />
          )
        }
      </QueryView>
    </AppScreen>
  );
}
