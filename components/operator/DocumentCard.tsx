import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface DocumentCardProps {
  realName: string;
  photoUrl: string;
  photoLabel: string;
  statusChip?: ReactNode;
  onPhotoLoad: () => void;
}

/** An identity document next to the name that it has to match. */
export function DocumentCard({
  realName,
  photoUrl,
  photoLabel,
  statusChip,
  onPhotoLoad,
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const hint = t(hasFailed ? 'operator.case.reloadPhoto' : 'operator.case.zoomHint');

  function reloadPhoto(): void {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  function handleLoad(): void {
    setHasFailed(false);
    onPhotoLoad();
  }

  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 p-3.5">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t('operator.worker.realName')}
          </Text>
          <Text role="heading" aria-level={2} variant="title" selectable>
            {realName}
          </Text>
        </View>
        {statusChip}
      </View>
      <Touchable
        aria-label={`${photoLabel}, ${hint}`}
        onPress={hasFailed ? reloadPhoto : () => setViewerIndex(0)}
        className="bg-fill"
      >
        <Photo
          key={retryCount}
          photo={photoUrl}
          label={photoLabel}
          size="full"
          contentFit="contain"
          isSensitive
          onLoad={handleLoad}
          onError={() => setHasFailed(true)}
          className="aspect-[3/2] w-full"
        />
        <View className="flex-row items-center justify-center gap-1.5 px-3.5 py-2">
          <Icon icon={hasFailed ? RotateCw : ZoomIn} size={14} color="slate" />
          <Text variant="caption" weight="medium" color="slate" className="shrink">
            {hint}
          </Text>
        </View>
      </Touchable>
      <PhotoViewer
        photos={[photoUrl]}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        isSensitive
      />
    </Card>
  );
}
