import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton, OfflineActionMessage } from '@/components/common/ActionButton';
import type { Button } from '@/components/ui/Button';

/** Alternative server actions, side by side where they fit. One busy action disables the others. */
export function ActionRow({ actions }: { actions: ComponentProps<typeof Button>[] }): ReactNode {
  const hasBusyAction = actions.some((action) => action.isBusy);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <ActionButton
            key={action.label}
            isDisabled={hasBusyAction && !action.isBusy}
            hasOfflineMessage={false}
            className="max-w-full grow"
            {...action}
          />
        ))}
      </View>
      <OfflineActionMessage />
    </View>
  );
}
