import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconComponent;
  text: string;
  /** With a label the row takes the larger form of detail screens. */
  label?: string;
  numberOfLines?: number;
}

export function InfoRow({ icon, text, label, numberOfLines }: InfoRowProps): ReactNode {
  if (label) {
    return (
      <View className="flex-row gap-3">
        <IconWell icon={icon} size={38} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text weight="medium" numberOfLines={numberOfLines}>
            {text}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <View className="pt-[3px]">
        <Icon icon={icon} size={16} color="slate" />
      </View>
      <Text color="slate" numberOfLines={numberOfLines} className="shrink">
        {text}
      </Text>
    </View>
  );
}
