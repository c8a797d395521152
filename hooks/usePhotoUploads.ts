import type { UploadPurpose } from '@jianglin/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePorts } from '@/providers/PortsProvider';
import { useConnection } from '@/providers/SessionProvider';
import { getErrorMessage } from '@/services/api/apiError';
import { isUploadedPhoto, uploadPhoto } from '@/services/photoUpload';
import { useIsOnline } from './useIsOnline';

export type UploadState =
  | { status: 'uploaded' | 'waiting' }
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; message: string };

interface PhotoUploads {
  getUploadState: (photo: string) => UploadState;
  retryUpload: (fileName: string) => void;
}

/** Uploads the local files among `photos`, one at a time and only while online. */
export function usePhotoUploads(
  photos: readonly string[],
  purpose: UploadPurpose,
  onUploaded: (fileName: string, url: string) => void,
): PhotoUploads {
  const { files } = usePorts();
  const { api } = useConnection();
  const isOnline = useIsOnline();
  const [errorMessages, setErrorMessages] = useState<Record<string, string | undefined>>({});
  const [progress, setProgress] = useState({ fileName: '', fraction: 0 });
  const fileName = photos.find((photo) => !isUploadedPhoto(photo) && !errorMessages[photo]);
  const handleUploaded = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!fileName || !isOnline) return;
    const controller = new AbortController();
    const { signal } = controller;
    uploadPhoto(api, files, {
      fileName,
      purpose,
      signal,
      onProgress: (fraction) => setProgress({ fileName, fraction }),
    }).then(
      (url) => {
        if (!signal.aborted) handleUploaded(fileName, url);
      },
      (error: unknown) => {
        if (signal.aborted) return;
        setErrorMessages((messages) => ({ ...messages, [fileName]: getErrorMessage(error) }));
      },
    );
    return () => controller.abort();
  }, [api, files, fileName, purpose, isOnline]);

  return {
    getUploadState(photo) {
      const message = errorMessages[photo];
      if (isUploadedPhoto(photo)) return { status: 'uploaded' };
      if (message) return { status: 'failed', message };
      if (!isOnline) return { status: 'waiting' };
      return { status: 'uploading', fraction: progress.fileName === photo ? progress.fraction : 0 };
    },
    retryUpload: (failedFileName) =>
      setErrorMessages((messages) => ({ ...messages, [failedFileName]: undefined })),
  };
}
