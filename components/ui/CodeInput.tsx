import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/lib/theme';
import { getControlClassName } from './Field';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

// iOS excludes a view from hit testing at an opacity of 0.01 or less, which would disable paste.
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: colors.transparent };

interface CodeInputProps extends Pick<InputProps, 'autoFocus' | 'ref'> {
  label: string;
  length: number;
  value: string;
  /** Receives the raw text, which after a paste can be a whole SMS. */
  onChangeText: (text: string) => void;
  error?: string;
}

/** One invisible input covers the boxes, so that paste and SMS autofill fill all of them. */
export function CodeInput({
  label,
  length,
  value,
  error,
  ...inputProps
}: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);

  function renderBox(index: number): ReactNode {
    const isHighlighted = index < value.length && !hasError;
    const surface = isHighlighted
      ? 'rounded-xl bg-sage'
      : getControlClassName({ hasError, isFocused: isFocused && index === value.length });
    return (
      <View key={index} className={clsx('min-h-14 flex-1 items-center justify-center', surface)}>
        <Text variant="title" color={isHighlighted ? 'white' : 'ink'}>
          {value[index]}
        </Text>
      </View>
    );
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => renderBox(index))}
        </View>
        <Input
          aria-label={label}
          aria-invalid={hasError}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute size-full"
          style={HIDDEN_INPUT_STYLE}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
