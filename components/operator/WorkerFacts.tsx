import type { WorkerCase } from '@jianglin/contract';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTradeLookup } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { PersonRow } from './PersonRow';

export function WorkerFacts({ worker }: { worker: WorkerCase }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDistrict, formatRating } = useFormat();
  const navigation = useAppNavigation();
  const findTrade = useTradeLookup();
  const { userId, baseDistrict, radiusKm, completedJobCount } = worker;
  const tradeNames = worker.tradeIds.flatMap((tradeId) => findTrade(tradeId)?.fullName ?? []);
  const areaLines = [
    baseDistrict && formatDistrict(baseDistrict),
    t('operator.worker.radius', { radiusKm }),
  ];
  return (
    <RowGroup>
      <PersonRow
        name={worker.displayName}
        avatarUrl={worker.avatarUrl}
        description={`${formatRating(worker)} · ${t('worker.identity.jobsDone', { count: completedJobCount })}`}
        onPress={
          completedJobCount > 0 ? () => navigation.navigate('WorkerDetail', { userId }) : undefined
        }
      />
      <View className="gap-3 p-3.5">
        <InfoRow
          icon={Wrench}
          label={t('operator.worker.trades')}
          text={tradeNames.map((name) => `• ${name}`).join('\n')}
        />
        <InfoRow
          icon={MapPin}
          label={t('operator.worker.area')}
          text={areaLines.filter(Boolean).join('\n')}
        />
        {worker.bio ? (
          <InfoRow icon={FileText} label={t('operator.worker.bio')} text={worker.bio} />
        ) : null}
        <InfoRow
          icon={Clock}
          label={t('operator.worker.submitted')}
          text={formatDateTime(worker.submittedAt)}
        />
      </View>
    </RowGroup>
  );
}
