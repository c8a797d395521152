import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormFieldProps } from '@/components/forms/FormTextField';
import { FieldError } from '@/components/ui/FieldError';
import { StarInput } from '@/components/ui/StarInput';
import { Text } from '@/components/ui/Text';

/** The value is 0 until a star is chosen. */
export function FormRatingField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController(fieldProps);
  const rating = Number(field.value);
  const ratingNames = t('orders.review.ratingNames', { returnObjects: true });
  return (
    <View className="items-center gap-1">
      <StarInput
        label={t('orders.review.rating')}
        value={rating}
        onChange={field.onChange}
        getStarLabel={(count) => t('orders.review.stars', { count })}
      />
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <Text variant="label" color={rating > 0 ? 'sage' : 'muted'}>
          {ratingNames[rating]}
        </Text>
      )}
    </View>
  );
}
