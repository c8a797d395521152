import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTargetSize } from '@/lib/uiSettings';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  const slotStyle = { minWidth: useTargetSize() };
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <View style={slotStyle}>{leading}</View>
      <Text role="heading" variant="title" className="flex-1 text-center">
        {title}
      </Text>
      <View style={slotStyle}>{trailing}</View>
    </View>
  );
}
