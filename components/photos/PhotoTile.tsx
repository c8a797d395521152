import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { UploadState } from '@/hooks/usePhotoUploads';
import { Photo } from './Photo';

interface PhotoTileProps {
  photo: string;
  position: number;
  upload: UploadState;
  isSensitive: boolean;
  onView: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

function UploadCaption({ text }: { text: string }): ReactNode {
  return (
    <View className="absolute bottom-0 w-full bg-panel/90 px-1 py-1">
      <Text variant="caption" color="white" className="text-center">
        {text}
      </Text>
    </View>
  );
}

export function PhotoTile({
  photo,
  position,
  upload,
  isSensitive,
  onView,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 overflow-hidden rounded-xl">
      <Touchable aria-label={t('photos.view', { position })} onPress={onView} className="flex-1">
        <Photo
          photo={photo}
          label={t('photos.photo', { position })}
          isSensitive={isSensitive}
          className="flex-1"
        />
      </Touchable>
      {upload.status === 'waiting' && <UploadCaption text={t('photos.waiting')} />}
      {upload.status === 'uploading' && (
        <UploadCaption text={`${t('photos.uploading')} ${Math.round(upload.fraction * 100)}%`} />
      )}
      {upload.status === 'failed' && (
        <Touchable
          aria-label={t('photos.retry', { position })}
          onPress={onRetry}
          className="absolute size-full items-center justify-end bg-errorFill/90 px-1 pb-3"
        >
          <Text variant="caption" color="errorText" className="text-center">
            {t('photos.failed')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon icon={RotateCw} size={14} color="errorText" />
            <Text variant="label" color="errorText">
              {t('common.ui.retry')}
            </Text>
          </View>
        </Touchable>
      )}
      <Touchable
        aria-label={t('photos.remove', { position })}
        onPress={onRemove}
        className="absolute right-0 top-0 items-end p-1.5"
      >
        <View className="rounded-full bg-panel p-1">
          <Icon icon={X} size={16} color="white" />
        </View>
      </Touchable>
    </View>
  );
}
