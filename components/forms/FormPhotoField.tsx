import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField, type PhotoFieldProps } from '@/components/photos/PhotoField';
import { isUploadedPhoto } from '@/services/photoUpload';
import type { FormFieldProps } from './FormTextField';

type FormPhotoFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<PhotoFieldProps, 'photos' | 'onChange' | 'error' | 'maxCount'>;

/**
 * Binds to a list such as `photoUrls`, or to a single nullable photo such as `idPhotoUrl`. The
 * contract rejects a photo that has no upload URL yet, which keeps the form from being submitted.
 */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...photoFieldProps
}: FormPhotoFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isList = Array.isArray(field.value);
  const photos: string[] = isList ? field.value : [field.value].filter(Boolean);
  const isUnfinished = fieldState.invalid && !photos.every(isUploadedPhoto);
  return (
    <PhotoField
      photos={photos}
      onChange={(nextPhotos) => field.onChange(isList ? nextPhotos : (nextPhotos[0] ?? null))}
      maxCount={isList ? undefined : 1}
      error={isUnfinished ? t('photos.unfinished') : fieldState.error?.message}
      {...photoFieldProps}
    />
  );
}
