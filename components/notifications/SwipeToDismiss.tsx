import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';

const ACTION_WIDTH = 72;

interface SwipeToDismissProps {
  isEnabled: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

function renderAction(): ReactNode {
  return (
    <View className="pl-2" style={{ width: ACTION_WIDTH }}>
      <View className="flex-1 items-center justify-center rounded-xl bg-errorFill">
        <Icon icon={Trash} color="errorText" />
      </View>
    </View>
  );
}

/** Holds the swipe offset, so give it a `key` inside a recycled row. */
export function SwipeToDismiss({ isEnabled, onDismiss, children }: SwipeToDismissProps): ReactNode {
  return (
    <Swipeable
      enabled={isEnabled}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderAction}
      onSwipeableOpen={() => onDismiss()}
    >
      {children}
    </Swipeable>
  );
}
