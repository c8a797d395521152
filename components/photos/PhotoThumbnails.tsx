import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailsProps {
  photos: readonly string[];
  isSensitive?: boolean;
  thumbnailClassName?: string;
}

/** A wrapping row of thumbnails, each of which opens the viewer. */
export function PhotoThumbnails({
  photos,
  isSensitive,
  thumbnailClassName = 'size-20 rounded-xl',
}: PhotoThumbnailsProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Touchable
          key={photo}
          aria-label={t('photos.view', { position: index + 1 })}
          onPress={() => setOpenIndex(index)}
        >
          <Photo
            photo={photo}
            label={t('photos.photo', { position: index + 1 })}
            isSensitive={isSensitive}
            className={thumbnailClassName}
          />
        </Touchable>
      ))}
      <PhotoViewer
        photos={photos}
        index={openIndex}
        onIndexChange={setOpenIndex}
        isSensitive={isSensitive}
      />
    </View>
  );
}
