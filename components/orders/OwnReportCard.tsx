import type { OrderReport } from '@jianglin/contract';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function OwnReportCard({ report }: { report: OrderReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, resolution } = report;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip
          label={t(`orders.report.status.${status}`)}
          tone={status === 'open' ? 'pending' : 'success'}
        />
        <Text variant="caption" color="muted">
          {formatDateTime(report.createdAt)}
        </Text>
      </View>
      <Text>{report.reason}</Text>
      <PhotoThumbnails photos={report.photoUrls} />
      {resolution ? (
        <InfoRow icon={Headset} label={t('orders.report.resolution')} text={resolution} />
      ) : null}
    </Card>
  );
}
