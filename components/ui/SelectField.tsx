import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Field, getControlClassName, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder: string;
  /** Opens the sheet that lists the options. */
  onPress: () => void;
  icon?: IconComponent;
  isDisabled?: boolean;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  icon,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const displayedText = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayedText}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={clsx(
          'flex-row items-center gap-2.5 pr-3',
          icon ? 'pl-1.5' : 'pl-3',
          getControlClassName({ hasError: Boolean(fieldProps.error) }),
        )}
      >
        {icon && <IconWell icon={icon} size={36} tone="sage" />}
        <Text
          variant="subheading"
          weight="regular"
          color={value && !isDisabled ? 'ink' : 'muted'}
          className="flex-1 py-3"
        >
          {displayedText}
        </Text>
        {!isDisabled && <Icon icon={ChevronDown} size={18} color="muted" />}
      </Touchable>
    </Field>
  );
}
