import type {
  CertificateCase,
  FlagCase,
  OrderCase,
  ReportCase,
  WorkerCase,
} from '@jianglin/contract';
import { CommonActions } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { IconWell } from '@/components/ui/IconWell';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTradeLookup } from '@/hooks/useCatalogue';
import {
  createCertificateEntry,
  createDisputeEntry,
  createFlagEntry,
  createReportEntry,
  createWorkerEntry,
  type QueueEntry,
} from '@/services/operatorQueue';
import { CaseCard } from './CaseCard';
import { OrderCaseCard } from './OrderCaseCard';

function useOpenEntry(): (entry: QueueEntry) => void {
  const navigation = useAppNavigation();
  return ({ route }) => navigation.dispatch(CommonActions.navigate(route.name, route.params));
}

export const WorkerCard = memo(function WorkerCard({ item }: { item: WorkerCase }): ReactNode {
  const navigation = useAppNavigation();
  const openEntry = useOpenEntry();
  const findTrade = useTradeLookup();

  function handlePress(): void {
    if (item.verification === 'pending') openEntry(createWorkerEntry(item));
    else navigation.navigate('WorkerCase', { userId: item.userId });
  }

  return (
    <CaseCard
      leading={<UserAvatar name={item.realName} avatarUrl={item.avatarUrl} size={40} />}
      title={item.realName}
      subtitle={item.tradeIds.flatMap((tradeId) => findTrade(tradeId)?.name ?? []).join(' · ')}
      excerpt={item.rejectReason}
      timestamp={item.verification === 'pending' ? item.submittedAt : undefined}
      onPress={handlePress}
    />
  );
});

export const DisputeCard = memo(function DisputeCard({ item }: { item: OrderCase }): ReactNode {
  const openEntry = useOpenEntry();
  return (
    <OrderCaseCard
      order={item}
      excerpt={item.reason}
      onPress={() => openEntry(createDisputeEntry(item))}
    />
  );
});

export const ReportCard = memo(function ReportCard({ item }: { item: ReportCase }): ReactNode {
  const openEntry = useOpenEntry();
  return (
    <OrderCaseCard
      order={item.order}
      excerpt={item.reason}
      timestamp={item.createdAt}
      onPress={() => openEntry(createReportEntry(item))}
    />
  );
});

export const CertificateCard = memo(function CertificateCard({
  item,
}: {
  item: CertificateCase;
}): ReactNode {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  return (
    <CaseCard
      leading={<IconWell icon={Award} />}
      title={item.realName}
      subtitle={t(`worker.certificates.kinds.${item.kind}`)}
      timestamp={item.createdAt}
      onPress={() => openEntry(createCertificateEntry(item))}
    />
  );
});

export const FlagCard = memo(function FlagCard({ item }: { item: FlagCase }): ReactNode {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  return (
    <CaseCard
      leading={<IconWell icon={Flag} />}
      title={t(`operator.flag.subjects.${item.subjectType}`)}
      subtitle={item.reason}
      excerpt={item.subjectText && `“${item.subjectText}”`}
      timestamp={item.createdAt}
      onPress={() => openEntry(createFlagEntry(item))}
    />
  );
});
