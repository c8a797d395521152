import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { standardTiming } from '@/lib/motion';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** React Native's own Switch has a fixed size that is below the minimum touch target. */
export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, standardTiming) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx('items-center justify-center', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx('w-[50px] items-start rounded-full p-[3px]', isOn ? 'bg-sage' : 'bg-ring')}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
