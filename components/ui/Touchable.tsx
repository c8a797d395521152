import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useTargetSize } from '@/lib/uiSettings';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewStyle;
}

/** The base of every control: a button role, the minimum target size and pressed feedback. */
export function Touchable({ className, style, ...pressableProps }: TouchableProps): ReactNode {
  const targetSize = useTargetSize();
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', className)}
      style={{ minWidth: targetSize, minHeight: targetSize, ...style }}
      {...pressableProps}
    />
  );
}
