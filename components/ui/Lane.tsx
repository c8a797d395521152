import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Centres the app in a phone-width column on tablets. */
export function Lane({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 items-center bg-surround">
      <View className="w-full max-w-lane flex-1 overflow-hidden bg-white">{children}</View>
    </View>
  );
}
