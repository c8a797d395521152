import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LabeledAction } from './labeledAction';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface RadioRowProps extends LabeledAction {
  description?: string;
  isSelected: boolean;
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 rounded-xl border p-3.5',
        isSelected ? 'border-sage bg-sageTint' : 'border-border bg-white',
      )}
    >
      <RowText title={label} description={description} />
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-full border-2',
          isSelected ? 'border-sage' : 'border-ring',
        )}
      >
        {isSelected && <View className="size-3 rounded-full bg-sage" />}
      </View>
    </Touchable>
  );
}
