import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: 'border-border bg-white',
  tint: 'border-sageBorder bg-sageTint',
  fill: 'border-fill bg-fill',
  selected: 'border-sage bg-sageTint',
} as const;

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof VARIANTS;
  isPadded?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
}

export function Card({
  children,
  variant = 'plain',
  isPadded = true,
  onPress,
  'aria-label': ariaLabel,
  className,
}: CardProps): ReactNode {
  const cardClassName = clsx(
    'rounded-xl border',
    VARIANTS[variant],
    isPadded ? 'p-3.5' : 'overflow-hidden',
    className,
  );
  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={() => onPress()} className={cardClassName}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={ariaLabel ? 'group' : undefined} aria-label={ariaLabel} className={cardClassName}>
      {children}
    </View>
  );
}
