import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/lib/theme';
import { useTargetSize } from '@/lib/uiSettings';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surface: 'bg-sage', color: 'white' },
  dark: { surface: 'bg-ink', color: 'white' },
  secondary: { surface: 'bg-fill', color: 'ink' },
  outline: { surface: 'border-2 border-sage', color: 'sage' },
  destructive: { surface: 'bg-destructive', color: 'white' },
  text: { surface: null, color: 'sage' },
  destructiveText: { surface: null, color: 'destructive' },
} as const;

/** `extraHeight` is added to the minimum target size. */
const SIZES = {
  small: { extraHeight: 0, textVariant: 'label', iconSize: 16, padding: 'px-3' },
  medium: { extraHeight: 4, textVariant: 'subheading', iconSize: 18, padding: 'px-4' },
  large: { extraHeight: 12, textVariant: 'heading', iconSize: 20, padding: 'px-5' },
} as const;

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  className,
}: ButtonProps): ReactNode {
  const targetSize = useTargetSize();
  const { extraHeight, textVariant, iconSize, padding } = SIZES[size];
  const { surface, color: enabledColor } = VARIANTS[variant];
  const color = isDisabled ? 'muted' : enabledColor;
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        padding,
        isDisabled && surface ? 'bg-border' : surface,
        className,
      )}
      style={{ minHeight: targetSize + extraHeight }}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
