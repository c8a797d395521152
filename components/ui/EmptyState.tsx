import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconWell } from './IconWell';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  illustration?: ReactNode;
  action?: LabeledAction & { icon?: IconComponent; isBusy?: boolean };
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-6">
      {illustration}
      {icon && <IconWell icon={icon} size={72} shape="circle" tone={tone} />}
      <View className="w-full max-w-[280px] gap-1.5">
        <Text variant="heading" weight="semibold" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="outline" className="min-w-36 max-w-full" />}
    </View>
  );
}
