import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fontWeights, typeScale } from '@/lib/theme';
import type { ColorName, FontWeight, TextVariant } from '@/lib/theme';
import { useUiSettings } from '@/lib/uiSettings';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function useFontSize(variant: TextVariant): number {
  const { size, largeSize } = typeScale[variant];
  return useUiSettings().isLargeText ? largeSize : size;
}

/** Limits the system's font scale, which reaches 3.5 on iOS, to about twice the regular sizes. */
export function useMaxFontScale(): number {
  return useUiSettings().isLargeText ? 1.6 : 2;
}

export function Text({
  variant = 'body',
  weight = typeScale[variant].weight,
  color = 'ink',
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const fontSize = useFontSize(variant);
  const maxFontScale = useMaxFontScale();
  const variantStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * typeScale[variant].lineHeightRatio),
    fontWeight: fontWeights[weight],
    color: colors[color],
  };
  return (
    <NativeText
      className={clsx('font-sans', className)}
      style={[variantStyle, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
}
