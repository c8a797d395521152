import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from './RadioRow';

interface RadioGroupProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <RadioRow
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
