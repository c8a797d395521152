import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  isDisabled = false,
}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx('flex-row items-center gap-3 py-2.5', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-md border-2',
          isChecked ? 'border-sage bg-sage' : 'border-ring',
        )}
      >
        {isChecked && <Icon icon={Check} size={16} color="white" />}
      </View>
      <RowText title={label} description={description} />
    </Touchable>
  );
}
