import type { JobDetail } from '@jianglin/contract';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceGuide } from '@/components/pricing/PriceGuide';
import { RequestFacts } from '@/components/requests/RequestFacts';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { useOrder } from '@/hooks/useOrders';

/** Only the order carries the street line and the agreed time. */
function AssignedJobFacts({ job, orderId }: { job: JobDetail; orderId: string }): ReactNode {
  return <RequestFacts request={useOrder(orderId).data ?? job} />;
}

export const JobFacts = memo(function JobFacts({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation();
  if (job.order) return <AssignedJobFacts job={job} orderId={job.order.id} />;
  if (job.status !== 'open') return <RequestFacts request={job} />;
  return (
    <View className="gap-3">
      <RequestFacts request={job}>
        <Divider />
        <InfoRow icon={Lock} text={t('worker.job.addressHint')} />
        {job.responseCount > 0 && (
          <InfoRow icon={Users} text={t('worker.job.quoteCount', { count: job.responseCount })} />
        )}
      </RequestFacts>
      <PriceGuide tradeId={job.tradeId} district={job.district} />
    </View>
  );
});
