import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface StatisticsProps {
  items: readonly { value: string | number; label: string }[];
}

export function Statistics({ items }: StatisticsProps): ReactNode {
  return (
    <View className="flex-row">
      {items.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          className={clsx('flex-1 px-1', index > 0 && 'border-l border-border')}
        >
          <Text variant="title" className="text-center">
            {value}
          </Text>
          <Text variant="caption" weight="medium" color="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
