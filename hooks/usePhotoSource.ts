import type { PhotoSize } from '@jianglin/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { usePorts } from '@/providers/PortsProvider';
import { useConnection } from '@/providers/SessionProvider';
import { isUploadedPhoto } from '@/services/photoUpload';

/** `photo` is an upload URL, which is fetched with the session's token, or a local file name. */
export function usePhotoSource(photo: string | null, size: PhotoSize): ImageSource | undefined {
  const { apiUrl, files } = usePorts();
  const { api } = useConnection();
  const fileName = photo && !isUploadedPhoto(photo) ? photo : null;
  const { data: localUri } = useQuery({
    queryKey: ['photoUri', fileName],
    queryFn: fileName ? () => files.getPhotoUri(fileName) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
  });
  return useMemo(() => {
    if (photo && isUploadedPhoto(photo)) {
      return { uri: `${apiUrl}${photo}?size=${size}`, headers: api.authorizationHeaders };
    }
    return localUri ? { uri: localUri } : undefined;
  }, [api, apiUrl, photo, size, localUri]);
}
