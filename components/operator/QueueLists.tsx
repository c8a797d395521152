import { workerCaseQuerySchema, type WorkerCaseQuery } from '@jianglin/contract';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/PagedList';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  useCertificateCases,
  useDisputes,
  useFlagCases,
  useReportCases,
  useWorkerCases,
} from '@/hooks/useOperator';
import type { QueueName } from '@/services/operatorQueue';
import { CertificateCard, DisputeCard, FlagCard, ReportCard, WorkerCard } from './QueueCards';

const WORKER_FILTERS = workerCaseQuerySchema.shape.verification.unwrap().options;

function getCaseId({ id }: { id: string }): string {
  return id;
}

function EmptyQueue({ queue }: { queue: QueueName }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheckBig}
      title={t(`operator.queue.empty.${queue}`)}
      message={t('operator.queue.emptyMessage')}
    />
  );
}

export function WorkerQueue(): ReactNode {
  const { t } = useTranslation();
  const [verification, setVerification] = useState<WorkerCaseQuery['verification']>('pending');
  const filter = (
    <View
      role="radiogroup"
      aria-label={t('operator.queue.workerFilter.label')}
      className="flex-row flex-wrap gap-2"
    >
      {WORKER_FILTERS.map((value) => (
        <ChoiceChip
          key={value}
          label={t(`operator.queue.workerFilter.${value}`)}
          isSelected={value === verification}
          onPress={() => setVerification(value)}
        />
      ))}
    </View>
  );
  const noSuspendedWorkers = (
    <EmptyState
      icon={Users}
      title={t('operator.queue.noSuspended.title')}
      message={t('operator.queue.noSuspended.message')}
    />
  );
  return (
    <PagedList
      key={verification}
      query={useWorkerCases(verification)}
      getKey={(worker) => worker.userId}
      renderItem={(worker) => <WorkerCard item={worker} />}
      header={filter}
      empty={verification === 'pending' ? <EmptyQueue queue="workers" /> : noSuspendedWorkers}
    />
  );
}

export function DisputeQueue(): ReactNode {
  return (
    <PagedList
      query={useDisputes()}
      getKey={getCaseId}
      renderItem={(order) => <DisputeCard item={order} />}
      empty={<EmptyQueue queue="disputes" />}
    />
  );
}

export function ReportQueue(): ReactNode {
  return (
    <PagedList
      query={useReportCases()}
      getKey={getCaseId}
      renderItem={(report) => <ReportCard item={report} />}
      empty={<EmptyQueue queue="reports" />}
    />
  );
}

export function CertificateQueue(): ReactNode {
  return (
    <PagedList
      query={useCertificateCases()}
      getKey={getCaseId}
      renderItem={(certificate) => <CertificateCard item={certificate} />}
      empty={<EmptyQueue queue="certificates" />}
    />
  );
}

export function FlagQueue(): ReactNode {
  return (
    <PagedList
      query={useFlagCases()}
      getKey={getCaseId}
      renderItem={(flag) => <FlagCard item={flag} />}
      empty={<EmptyQueue queue="flags" />}
    />
  );
}
