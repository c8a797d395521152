import type { UploadPurpose } from '@jianglin/contract';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '@/providers/PortsProvider';
import { useConnection } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import type { PickedPhotos } from '@/services/ports';

/** Holds the purpose of the open picker, so that a recovered ID photo never joins a request. */
const OPEN_PICKER_FILE_NAME = 'open-picker.txt';

interface PhotoPicker {
  takePhoto: () => Promise<void>;
  pickPhotos: (maxCount: number) => Promise<void>;
  isPicking: boolean;
  isCameraDenied: boolean;
}

/**
 * Passes the file names of new photos to `onPicked`. With `recoveryPurpose`, that includes, on
 * mount, a photo taken for the same purpose before Android killed the app.
 */
export function usePhotoPicker(
  onPicked: (fileNames: string[]) => void,
  recoveryPurpose?: UploadPurpose,
): PhotoPicker {
  const { t } = useTranslation();
  const { camera } = usePorts();
  const { userFiles } = useConnection();
  const { showToast, showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The caller's state can change while the picker is open, as when an upload finishes.
  const onPickedRef = useRef(onPicked);
  useLayoutEffect(() => {
    onPickedRef.current = onPicked;
  });

  function reportUnreadablePhoto(): void {
    showToast({ tone: 'error', message: t('photos.unreadable') });
  }

  function deliverPhotos(photos: PickedPhotos): void {
    const fileNames = photos.filter((fileName) => fileName !== null);
    if (fileNames.length > 0) onPickedRef.current(fileNames);
    if (fileNames.length < photos.length) reportUnreadablePhoto();
  }

  const handleRecovered = useEffectEvent(deliverPhotos);
  useEffect(() => {
    async function recoverPhotos(): Promise<void> {
      if ((await userFiles.readText(OPEN_PICKER_FILE_NAME)) !== recoveryPurpose) return;
      handleRecovered(await camera.recoverPhotos());
    }
    recoverPhotos().catch(showError);
  }, [camera, userFiles, recoveryPurpose, showError]);

  async function runPicker(openPicker: () => Promise<PickedPhotos | 'denied'>): Promise<void> {
    setIsPicking(true);
    try {
      await userFiles.writeText(OPEN_PICKER_FILE_NAME, recoveryPurpose ?? '');
      const result = await openPicker();
      setIsCameraDenied(result === 'denied');
      if (result !== 'denied') deliverPhotos(result);
      await userFiles.deleteFile(OPEN_PICKER_FILE_NAME);
    } catch {
      reportUnreadablePhoto();
    } finally {
      setIsPicking(false);
    }
  }

  return {
    takePhoto: () => runPicker(camera.takePhoto),
    pickPhotos: (maxCount) => runPicker(() => camera.pickPhotos(maxCount)),
    isPicking,
    isCameraDenied,
  };
}
