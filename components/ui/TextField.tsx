import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, getControlClassName, type FieldProps } from './Field';
import type { IconComponent } from './Icon';
import { IconWell } from './IconWell';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const MULTILINE_STYLE = { minHeight: 120, maxHeight: 220, verticalAlign: 'top' } as const;

interface TextFieldProps extends FieldProps, Omit<InputProps, 'className' | 'style'> {
  icon?: IconComponent;
  prefix?: string;
  /** A button beside the input, between the label and the error. */
  action?: ReactNode;
}

export function TextField({
  label,
  isRequired,
  hint,
  error,
  counter,
  icon,
  prefix,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={error} counter={counter}>
      <View className="flex-row items-center gap-2">
        <View
          className={clsx(
            'flex-1 flex-row items-center gap-2.5 py-0.5 pr-3',
            icon ? 'pl-1.5' : 'pl-3',
            getControlClassName({ hasError, isFocused }),
          )}
        >
          {icon && <IconWell icon={icon} size={36} tone="sage" />}
          {prefix ? <Text variant="subheading">{prefix}</Text> : null}
          <Input
            aria-label={label}
            aria-required={isRequired}
            aria-invalid={hasError}
            accessibilityHint={error ?? hint}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className="flex-1"
            style={inputProps.multiline ? MULTILINE_STYLE : undefined}
            {...inputProps}
          />
        </View>
        {action}
      </View>
    </Field>
  );
}
