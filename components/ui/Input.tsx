import { clsx } from 'clsx';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/lib/theme';
import { useTargetSize } from '@/lib/uiSettings';
import { useFontSize, useMaxFontScale } from './Text';

/** `maxLength` is omitted: it truncates pasted text and interrupts pinyin composition. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A text input in the app's font, without a frame. */
export function Input({ className, style, ...inputProps }: InputProps): ReactNode {
  const fontSize = useFontSize('subheading');
  const maxFontScale = useMaxFontScale();
  const minHeight = useTargetSize();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.sage}
      className={clsx('min-w-0 px-0 py-2 font-sans text-ink outline-none', className)}
      style={[{ fontSize, minHeight, includeFontPadding: false }, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
    />
  );
}
