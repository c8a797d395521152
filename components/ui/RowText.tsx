import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  description?: string;
  color?: ColorName;
}

/** The title and description column of list, radio, checkbox and accordion rows. */
export function RowText({ title, description, color }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="subheading" weight="medium" color={color}>
        {title}
      </Text>
      {description ? (
        <Text variant="caption" color="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
