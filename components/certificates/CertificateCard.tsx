import { getChinaDate, type Certificate } from '@jianglin/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getServerNow } from '@/services/serverClock';

const STATUS_TONES = {
  pending: 'pending',
  verified: 'success',
  rejected: 'error',
  expired: 'neutral',
} as const;

interface CertificateCardProps {
  certificate: Certificate;
  onDelete: () => void;
}

export function CertificateCard({ certificate, onDelete }: CertificateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const name = t(`worker.certificates.kinds.${certificate.kind}`);
  const isExpired = certificate.expiresOn < getChinaDate(getServerNow());
  const status = isExpired ? 'expired' : certificate.status;
  return (
    <Card aria-label={name} className="gap-2">
      <View className="flex-row items-center gap-3">
        <PhotoThumbnails
          photos={[certificate.photoUrl]}
          thumbnailClassName="size-14 rounded-xl"
          isSensitive
        />
        <View className="flex-1 gap-1">
          <Text variant="subheading">{name}</Text>
          <Chip label={t(`worker.certificates.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('worker.certificates.remove', { name })}
          isDisabled={!isOnline}
          onPress={onDelete}
        />
      </View>
      <Text color="slate">
        {t('worker.certificates.validUntil', { date: formatDate(certificate.expiresOn) })}
      </Text>
      {certificate.rejectReason ? <Text color="errorText">{certificate.rejectReason}</Text> : null}
      {isExpired && <Text color="warningText">{t('worker.certificates.expiredHint')}</Text>}
    </Card>
  );
}
