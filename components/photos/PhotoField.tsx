import { LIMITS, type UploadPurpose } from '@jianglin/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { colors } from '@/lib/theme';
import { useConnection } from '@/providers/SessionProvider';
import { isUploadedPhoto } from '@/services/photoUpload';
import { CameraDeniedHint } from './CameraDeniedHint';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

export interface PhotoFieldProps extends Omit<FieldProps, 'counter'> {
  purpose: UploadPurpose;
  /** Each is a local file name, which the field replaces with its URL once it is uploaded. */
  photos: readonly string[];
  onChange: (photos: string[]) => void;
  maxCount?: number;
}

function GridCell({ children }: PropsWithChildren): ReactNode {
  return <View className="aspect-square w-1/3 p-1">{children}</View>;
}

export function PhotoField({
  purpose,
  photos,
  onChange,
  maxCount = LIMITS.photoCount,
  error,
  ...fieldProps
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { userFiles } = useConnection();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isSensitive = purpose === 'id' || purpose === 'certificate';
  // A single photo is replaced by the next one.
  const keptPhotos = maxCount === 1 ? [] : photos;
  const freeCount = maxCount - keptPhotos.length;

  function changePhotos(nextPhotos: string[]): void {
    onChange(nextPhotos);
    photos
      .filter((photo) => !isUploadedPhoto(photo) && !nextPhotos.includes(photo))
      .forEach((fileName) => void userFiles.deleteFile(fileName));
  }

  const picker = usePhotoPicker(
    (fileNames) => changePhotos([...keptPhotos, ...fileNames.slice(0, freeCount)]),
    purpose,
  );
  const { getUploadState, retryUpload } = usePhotoUploads(photos, purpose, (fileName, url) =>
    changePhotos(photos.map((photo) => (photo === fileName ? url : photo))),
  );
  const failedUpload = photos.map(getUploadState).find((upload) => upload.status === 'failed');

  function renderAddButton(icon: IconComponent, label: string, onPress: () => void): ReactNode {
    return (
      <GridCell>
        <Touchable
          disabled={picker.isPicking}
          onPress={onPress}
          className="flex-1 items-center justify-center gap-1.5 rounded-xl border border-dashed border-sage/50 bg-sageWash px-1"
        >
          {picker.isPicking ? (
            <ActivityIndicator aria-hidden color={colors.sage} />
          ) : (
            <Icon icon={icon} size={24} color="sage" />
          )}
          <Text variant="caption" weight="semibold" color="sage" className="text-center">
            {label}
          </Text>
        </Touchable>
      </GridCell>
    );
  }

  return (
    <Field
      {...fieldProps}
      error={failedUpload?.message ?? error}
      counter={maxCount > 1 ? `${photos.length}/${maxCount}` : undefined}
    >
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <GridCell key={photo}>
            <PhotoTile
              photo={photo}
              position={index + 1}
              upload={getUploadState(photo)}
              isSensitive={isSensitive}
              onView={() => setOpenIndex(index)}
              onRetry={() => retryUpload(photo)}
              onRemove={() => changePhotos(photos.filter((otherPhoto) => otherPhoto !== photo))}
            />
          </GridCell>
        ))}
        {freeCount > 0 && renderAddButton(Camera, t('photos.take'), picker.takePhoto)}
        {freeCount > 0 &&
          renderAddButton(Images, t('photos.pick'), () => picker.pickPhotos(freeCount))}
      </View>
      {picker.isCameraDenied && <CameraDeniedHint />}
      <PhotoViewer
        photos={photos}
        index={openIndex}
        onIndexChange={setOpenIndex}
        isSensitive={isSensitive}
      />
    </Field>
  );
}
