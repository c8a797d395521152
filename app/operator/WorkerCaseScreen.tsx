import {
  ERRORS,
  VERIFICATION_DECISIONS,
  type Verification,
  type VerificationDecision,
  type WorkerCase,
} from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerificationChip } from '@/components/common/StatusChips';
import { CaseLayout } from '@/components/operator/CaseLayout';
import type { Decision, DecisionName } from '@/components/operator/DecisionBar';
import { DocumentCard } from '@/components/operator/DocumentCard';
import { WorkerFacts } from '@/components/operator/WorkerFacts';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/useMe';
import { useDecideVerification, useWorkerCase } from '@/hooks/useOperator';
import type { ScreenProps } from '@/lib/navigation';
import { usePreferences } from '@/providers/PreferencesProvider';
import { createWorkerEntry } from '@/services/operatorQueue';

function getDecisionName(current: Verification, decision: VerificationDecision): DecisionName {
  if (decision === 'rejected') return 'rejectWorker';
  if (decision === 'suspended') return 'suspendWorker';
  return current === 'suspended' ? 'reinstateWorker' : 'approve';
}

export function WorkerCaseScreen({ route }: ScreenProps<'WorkerCase'>): ReactNode {
  const { userId, queue } = route.params;
  const { t } = useTranslation();
  const { language } = usePreferences();
  const me = useMe();
  const workerQuery = useWorkerCase(userId);
  const decideVerification = useDecideVerification();
  const [loadedPhotoUrl, setLoadedPhotoUrl] = useState<string>();
  // Stays at the submission that the operator has read when a live update brings a newer one.
  const [seenSubmittedAt, setSeenSubmittedAt] = useState<string>();
  const workerCase = workerQuery.data;
  if (workerCase && !seenSubmittedAt) setSeenSubmittedAt(workerCase.submittedAt);
  const hasResubmitted = seenSubmittedAt !== workerCase?.submittedAt;

  function listDecisions(worker: WorkerCase): Decision[] {
    const isPhotoLoaded = loadedPhotoUrl === worker.idPhotoUrl;
    const decisions = VERIFICATION_DECISIONS[worker.verification].map((verification): Decision => {
      const name = getDecisionName(worker.verification, verification);
      return {
        name,
        workerName: worker.realName,
        isDisabled: hasResubmitted || (name === 'approve' && !isPhotoLoaded),
        sendDecision: (reason) =>
          decideVerification.mutateAsync({
            params: { userId },
            body: { verification, reason, submittedAt: seenSubmittedAt },
          }),
      };
    });
    return decisions.reverse();
  }

  return (
    <CaseLayout
      title={t('operator.worker.title')}
      query={workerQuery}
      entry={queue && workerCase && createWorkerEntry(workerCase)}
      isDecided={queue !== undefined && workerCase?.verification !== 'pending'}
      isOwnCase={userId === me.id}
      listDecisions={listDecisions}
    >
      {(worker) => (
        <>
          {hasResubmitted && (
            <Banner
              tone="warning"
              message={ERRORS.submission_changed[language]}
              action={{
                label: t('operator.worker.acknowledgeChange'),
                onPress: () => setSeenSubmittedAt(worker.submittedAt),
              }}
            />
          )}
          {worker.rejectReason ? (
            <Banner
              tone="warning"
              title={t(
                `operator.worker.reasonTitle.${worker.verification === 'suspended' ? 'suspended' : 'rejected'}`,
              )}
              message={worker.rejectReason}
            />
          ) : null}
          <DocumentCard
            key={worker.idPhotoUrl}
            realName={worker.realName}
            photoUrl={worker.idPhotoUrl}
            photoLabel={t('operator.worker.idPhoto')}
            statusChip={<VerificationChip status={worker.verification} />}
            onPhotoLoad={() => setLoadedPhotoUrl(worker.idPhotoUrl)}
          />
          <WorkerFacts worker={worker} />
        </>
      )}
    </CaseLayout>
  );
}
