import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import type { LabeledAction } from '@/components/ui/labeledAction';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function PillButton({
  label,
  icon,
  onPress,
}: LabeledAction & { icon?: IconComponent }): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-1.5 rounded-full border border-sageDark/30 px-4"
    >
      {icon && <Icon icon={icon} size={16} color="sageDark" />}
      <Text variant="label" color="sageDark">
        {label}
      </Text>
    </Touchable>
  );
}
