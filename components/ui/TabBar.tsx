import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows } from '@/lib/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarItem extends LabeledAction {
  key: string;
  renderIcon: (iconProps: { color: string; size: number }) => ReactNode;
  isActive: boolean;
  badgeCount?: number;
  'aria-label'?: string;
}

interface TabBarProps {
  items: readonly TabBarItem[];
  centerAction?: LabeledAction;
}

function renderTab(item: TabBarItem): ReactNode {
  const color = item.isActive ? 'sage' : 'muted';
  return (
    <Touchable
      key={item.key}
      role="tab"
      aria-selected={item.isActive}
      aria-label={item['aria-label']}
      onPress={() => item.onPress()}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
    >
      <View aria-hidden className="w-full items-center">
        {item.renderIcon({ color: colors[color], size: 24 })}
      </View>
      <Text
        variant="caption"
        weight={item.isActive ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.2}
        className="-mx-1 text-center"
      >
        {item.label}
      </Text>
      <Badge count={item.badgeCount ?? 0} className="absolute left-1/2 top-0.5 ml-1" />
    </Touchable>
  );
}

function CenterTab({ label, onPress }: LabeledAction): ReactNode {
  return (
    <Touchable
      role="tab"
      aria-selected={false}
      aria-label={label}
      onPress={() => onPress()}
      className="-mt-4 items-center"
    >
      <View
        className="size-[58px] items-center justify-center rounded-full border-[3px] border-white bg-sage"
        style={{ boxShadow: shadows.raised }}
      >
        <Icon icon={Plus} size={28} color="white" />
      </View>
    </Touchable>
  );
}

export function TabBar({ items, centerAction }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const middleIndex = Math.ceil(items.length / 2);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {items.slice(0, middleIndex).map(renderTab)}
      {centerAction && <CenterTab {...centerAction} />}
      {items.slice(middleIndex).map(renderTab)}
    </View>
  );
}
