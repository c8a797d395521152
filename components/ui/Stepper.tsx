import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/lib/haptics';
import { useUiSettings } from '@/lib/uiSettings';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  /** `value` formatted with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const { labels } = useUiSettings();

  function changeValue(delta: number): void {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center gap-3 rounded-2xl bg-fill p-1"
    >
      <IconButton
        icon={Minus}
        variant="sage"
        shape="square"
        label={`${labels.decrease} ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <View aria-live="polite" className="flex-1">
        <Text variant="heading" className="text-center">
          {valueText}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        variant="sage"
        shape="square"
        label={`${labels.increase} ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}
