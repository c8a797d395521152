import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  className?: string;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** An unread count. Screen readers skip it, so the parent's label states the count. */
export function Badge({ count, className }: BadgeProps): ReactNode {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'min-w-5 items-center rounded-full border border-white bg-error px-[5px]',
        className,
      )}
    >
      <Text variant="caption" weight="semibold" color="white" maxFontSizeMultiplier={1.2}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
