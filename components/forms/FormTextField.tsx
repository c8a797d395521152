import { countCharacters, type Range } from '@jianglin/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'error' | 'counter' | 'ref'> & {
    /** One of the contract's LIMITS. Shows a character counter. */
    lengthLimit?: Range;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  lengthLimit,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text = String(value ?? '');
  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counter={lengthLimit && `${countCharacters(text)}/${lengthLimit.max}`}
      {...textFieldProps}
    />
  );
}
