import type { Order, OrderReport } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface ComplaintCardProps {
  title: string;
  complaint: Pick<OrderReport, 'reason' | 'photoUrls' | 'resolution' | 'status' | 'createdAt'>;
}

function ComplaintCard({ title, complaint }: ComplaintCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { reason, photoUrls, resolution, status, createdAt } = complaint;
  return (
    <Card aria-label={title} className="gap-3">
      <View className="flex-row items-start gap-2">
        <RowText title={title} description={formatDateTime(createdAt)} />
        <Chip
          label={t(`operator.order.status.${status}`)}
          tone={status === 'open' ? 'error' : 'success'}
        />
      </View>
      <Text selectable>{reason}</Text>
      <PhotoThumbnails photos={photoUrls} />
      {resolution ? (
        <>
          <Divider />
          <Text color="slate">{t('operator.order.resolution', { resolution })}</Text>
        </>
      ) : null}
    </Card>
  );
}

/** The order's dispute, if it has had one, and then its reports. */
export function OrderComplaints({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dispute = order.events.find(({ status }) => status === 'disputed');
  const ruling = order.events.find(({ actor }) => actor === 'operator');
  return (
    <>
      {dispute && (
        <ComplaintCard
          title={t('operator.order.dispute')}
          complaint={{
            ...dispute,
            reason: dispute.reason ?? '',
            status: ruling ? 'resolved' : 'open',
            resolution: ruling?.reason ?? null,
          }}
        />
      )}
      {order.reports.map((report) => (
        <ComplaintCard
          key={report.id}
          title={t(
            `operator.order.report.${report.reporterId === order.customerId ? 'customer' : 'worker'}`,
          )}
          complaint={report}
        />
      ))}
    </>
  );
}
