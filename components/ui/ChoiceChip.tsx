import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipProps extends LabeledAction {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  isDisabled?: boolean;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  icon,
  isDisabled = false,
}: ChoiceChipProps): ReactNode {
  const color = isSelected ? 'white' : 'sage';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-4 py-2',
        isSelected ? 'border-sage bg-sage' : 'border-borderStrong bg-white',
        isDisabled && 'opacity-40',
      )}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
