import { countCharacters, LIMITS } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { TextField } from '@/components/ui/TextField';
import type { FormFieldProps } from './FormTextField';

interface ReasonOptions {
  presets: readonly string[];
  /** For a form that scrolls to the top of an invalid field. The rows can fill a small screen. */
  isErrorAboveRows?: boolean;
}

/** Reason rows and a free-text choice. The field's value is the chosen or typed text. */
export function FormReasonField<Values extends FieldValues, Output>({
  control,
  name,
  presets,
  isErrorAboveRows = false,
}: FormFieldProps<Values, Output> & ReasonOptions): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const reason = String(value ?? '');
  // Kept while a preset is chosen, so that returning to free text restores it.
  const [typedText, setTypedText] = useState(presets.includes(reason) ? '' : reason);
  const [isFreeText, setIsFreeText] = useState(presets.length === 0 || typedText !== '');
  const freeTextLabel = t('common.reason.other');
  const error = fieldState.error?.message;

  function handleChoice(choice: string): void {
    setIsFreeText(choice === freeTextLabel);
    onChange(choice === freeTextLabel ? typedText : choice);
  }

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(text);
  }

  return (
    <View className="gap-3">
      {isErrorAboveRows && !isFreeText && <FieldError message={error} />}
      {presets.length > 0 && (
        <RadioGroup
          label={t('common.reason.label')}
          options={[...presets, freeTextLabel].map((label) => ({ value: label, label }))}
          value={isFreeText ? freeTextLabel : reason}
          onChange={handleChoice}
        />
      )}
      {isFreeText ? (
        <TextField
          ref={ref}
          label={t('common.reason.details')}
          value={reason}
          onChangeText={handleChangeText}
          error={error}
          counter={`${countCharacters(reason)}/${LIMITS.reasonLength.max}`}
          autoFocus={presets.length > 0}
          multiline
        />
      ) : (
        !isErrorAboveRows && <FieldError message={error} />
      )}
    </View>
  );
}
