import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/lib/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const { fill, text } = tones[tone];
  // The outer view keeps the pill at its content size in both row and column parents.
  return (
    <View className="max-w-full items-start">
      <View
        className="max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1"
        style={{ backgroundColor: colors[fill] }}
      >
        {icon && <Icon icon={icon} size={14} color={text} />}
        <Text variant="caption" weight="semibold" color={text} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
