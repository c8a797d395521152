import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/lib/theme';
import { Icon, type IconComponent } from './Icon';

interface IconWellProps {
  icon?: IconComponent;
  children?: ReactNode;
  size?: number;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

export function IconWell({
  icon,
  children,
  size = 40,
  tone = 'tint',
  shape = 'square',
}: IconWellProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center',
        shape === 'circle' ? 'rounded-full' : 'rounded-xl',
      )}
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      {icon ? <Icon icon={icon} size={size / 2} color={text} /> : children}
    </View>
  );
}
