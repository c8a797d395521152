import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ModalWindow } from '@/components/ui/ModalWindow';
import { Text } from '@/components/ui/Text';
import { Photo } from './Photo';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  photos: readonly string[];
  /** Null while the viewer is closed. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
  isSensitive?: boolean;
}

export function PhotoViewer({
  photos,
  index,
  onIndexChange,
  isSensitive,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (index === null || !photos[index]) return null;

  function showPhoto(nextIndex: number): void {
    if (photos[nextIndex]) onIndexChange(nextIndex);
  }

  return (
    <ModalWindow isOpen label={t('photos.viewer')} onRequestClose={() => onIndexChange(null)}>
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-ink"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center justify-between px-4 py-2">
            <IconButton icon={X} label={t('common.ui.close')} onPress={() => onIndexChange(null)} />
            {photos.length > 1 && (
              <View className="flex-row items-center gap-3">
                <IconButton
                  icon={ChevronLeft}
                  label={t('photos.previous')}
                  isDisabled={index === 0}
                  onPress={() => showPhoto(index - 1)}
                />
                <Text variant="label" color="white">{`${index + 1} / ${photos.length}`}</Text>
                <IconButton
                  icon={ChevronRight}
                  label={t('photos.next')}
                  isDisabled={index === photos.length - 1}
                  onPress={() => showPhoto(index + 1)}
                />
              </View>
            )}
          </View>
          <ZoomView key={index} onSwipe={(step) => showPhoto(index + step)}>
            <Photo
              photo={photos[index]}
              label={t('photos.photo', { position: index + 1 })}
              size="full"
              contentFit="contain"
              isSensitive={isSensitive}
              className="flex-1"
            />
          </ZoomView>
        </View>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}
