import type { PhotoSize } from '@jianglin/contract';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoSource } from '@/hooks/usePhotoSource';

const RETRY_DELAY_MS = 5000;
const MAX_RETRY_COUNT = 3;

interface PhotoProps {
  /** An upload URL or a local file name. */
  photo: string;
  label: string;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Keeps the photo out of the image cache, so that the server sees each view of an ID. */
  isSensitive?: boolean;
  /** Must set the dimensions. */
  className: string;
  onLoad?: () => void;
  onError?: () => void;
}

export function Photo({
  photo,
  label,
  size = 'thumbnail',
  contentFit = 'cover',
  isSensitive = false,
  className,
  onLoad,
  onError,
}: PhotoProps): ReactNode {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, size);
  const isOnline = useIsOnline();
  // A failure holds for one photo and one connection state, so that reconnecting loads it again.
  const attempt = `${photo}:${isOnline}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = failedAttempt === attempt;
  // Each load of a sensitive photo is audited, so only the user repeats it.
  const shouldRetry = hasFailed && isOnline && !isSensitive && retryCount < MAX_RETRY_COUNT;

  // A weak signal loses downloads without going offline.
  useEffect(() => {
    if (!shouldRetry) return undefined;
    const timer = setTimeout(() => {
      setRetryCount((count) => count + 1);
      setFailedAttempt(undefined);
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldRetry]);

  return (
    <View className={clsx('overflow-hidden', contentFit === 'cover' && 'bg-fill', className)}>
      {hasFailed ? (
        <View
          accessible
          role="img"
          aria-label={t('photos.unavailable')}
          className="flex-1 items-center justify-center"
        >
          <Icon icon={ImageOff} color="ring" />
        </View>
      ) : (
        <Image
          source={source}
          recyclingKey={photo}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy={isSensitive ? 'none' : 'memory-disk'}
          // A full-size photo can be zoomed past the size of its view.
          allowDownscaling={size === 'thumbnail'}
          onLoad={() => {
            setRetryCount(0);
            onLoad?.();
          }}
          onError={() => {
            setFailedAttempt(attempt);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
