import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/lib/haptics';
import { STAR_VALUES, StarGlyph } from './Stars';
import { Touchable } from './Touchable';

interface StarInputProps {
  label: string;
  /** 0 while no rating is selected. */
  value: number;
  onChange: (value: number) => void;
  getStarLabel: (value: number) => string;
}

export function StarInput({ label, value, onChange, getStarLabel }: StarInputProps): ReactNode {
  function selectRating(starValue: number): void {
    playSelectionHaptic();
    onChange(starValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={getStarLabel(starValue)}
          aria-checked={starValue === value}
          onPress={() => selectRating(starValue)}
          className="items-center justify-center px-2"
        >
          <StarGlyph size={32} fillRatio={starValue <= value ? 1 : 0} />
        </Touchable>
      ))}
    </View>
  );
}
