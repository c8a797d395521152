import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: LabeledAction;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {title}
        </Text>
        {action && <Button {...action} variant="text" size="small" className="-my-2 -mr-3" />}
      </View>
      {children}
    </View>
  );
}
