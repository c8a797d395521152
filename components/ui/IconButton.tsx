import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Touchable } from './Touchable';

const VARIANTS = {
  fill: { surface: 'bg-fill', color: 'ink' },
  tint: { surface: 'bg-sageTint', color: 'sage' },
  sage: { surface: 'bg-sage', color: 'white' },
  plain: { surface: null, color: 'slate' },
} as const;

interface IconButtonProps extends LabeledAction {
  icon: IconComponent;
  variant?: keyof typeof VARIANTS;
  shape?: 'circle' | 'square';
  hasDot?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'fill',
  shape = 'circle',
  hasDot = false,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center',
        shape === 'circle' ? 'rounded-full' : 'rounded-xl',
        surface,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} />
      {hasDot && (
        <View className="absolute right-2 top-2 size-3 rounded-full border-2 border-white bg-error" />
      )}
      <Badge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
