import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface HeroProps {
  children: ReactNode;
  className?: string;
}

export function Hero({ children, className }: HeroProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-2xl border border-sageDark/60 bg-sage p-4',
        className,
      )}
    >
      <View className="absolute -right-10 -top-12 size-32 rounded-full bg-white/[0.08]" />
      <View className="absolute -bottom-16 -left-10 size-32 rounded-full bg-white/5" />
      {children}
    </View>
  );
}
