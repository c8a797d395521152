import { queueCountsSchema } from '@jianglin/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import {
  CertificateQueue,
  DisputeQueue,
  FlagQueue,
  ReportQueue,
  WorkerQueue,
} from '@/components/operator/QueueLists';
import { IconButton } from '@/components/ui/IconButton';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useQueueCounts } from '@/hooks/useOperator';
import type { QueueName } from '@/services/operatorQueue';

const QUEUE_NAMES = queueCountsSchema.keyof().options;

const QUEUE_LISTS: Record<QueueName, ComponentType> = {
  workers: WorkerQueue,
  disputes: DisputeQueue,
  reports: ReportQueue,
  certificates: CertificateQueue,
  flags: FlagQueue,
};

export function OperatorQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: queueCounts } = useQueueCounts();
  const navigation = useAppNavigation();
  const [queue, setQueue] = useState<QueueName>('workers');
  const QueueList = QUEUE_LISTS[queue];
  const tabs = QUEUE_NAMES.map((value) => ({
    value,
    label: t(`operator.queue.tabs.${value}`),
    count: queueCounts?.[value] ?? null,
  }));
  return (
    <AppScreen
      title={t('common.tabs.OperatorQueue')}
      isTab
      body="fixed"
      headerAction={
        <IconButton
          icon={Search}
          label={t('operator.lookup.title')}
          onPress={() => navigation.navigate('Lookup')}
        />
      }
    >
      <UnderlineTabs tabs={tabs} value={queue} onChange={setQueue} />
      <QueueList />
    </AppScreen>
  );
}
