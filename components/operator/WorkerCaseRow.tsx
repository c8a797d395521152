import type { WorkerSummary } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PersonRow } from './PersonRow';

interface WorkerCaseRowProps {
  worker: Pick<WorkerSummary, 'userId' | 'displayName' | 'avatarUrl' | 'verification'>;
}

/** Opens the worker's case, where they can be suspended or reinstated. */
export function WorkerCaseRow({ worker }: WorkerCaseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = t(`common.status.verification.${worker.verification}`);
  return (
    <PersonRow
      name={worker.displayName}
      avatarUrl={worker.avatarUrl}
      description={`${t('profile.roles.worker')} · ${status}`}
      onPress={() => navigation.navigate('WorkerCase', { userId: worker.userId })}
    />
  );
}
