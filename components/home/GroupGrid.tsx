import type { TradeGroup } from '@jianglin/contract';
import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GroupIcon } from '@/components/trades/TradeIcon';
import { Skeleton, SkeletonBar } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useUiSettings } from '@/lib/uiSettings';
import { usePreferences } from '@/providers/PreferencesProvider';

const SKELETON_TILE_COUNT = 9;
/** Above this system font scale, the longest word of a label is wider than a third of a phone. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;
const TILE_CLASS_NAME = 'grow items-center gap-2 rounded-2xl border border-border px-1 py-3';

function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useUiSettings();
  const { fontScale } = useWindowDimensions();
  const hasTwoColumns = isLargeText || fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        <View className={clsx('p-1', hasTwoColumns ? 'w-1/2' : 'w-1/3')}>{tile}</View>
      ))}
    </View>
  );
}

export function GroupGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_tile, index) => (
          <View key={index} className={TILE_CLASS_NAME}>
            <SkeletonBar className="size-12" />
            <SkeletonBar className="my-1 h-3 w-3/5" />
          </View>
        ))}
      </TileGrid>
    </Skeleton>
  );
}

export function GroupGrid({ groups }: { groups: readonly TradeGroup[] }): ReactNode {
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  // Chinese names are short enough for the larger size.
  const labelVariant = usePreferences().language === 'zh' ? 'label' : 'caption';
  return (
    <TileGrid>
      {groups.map((group) => (
        <Touchable
          key={group.id}
          onPress={() => navigation.navigate('TradeGroup', { groupId: group.id })}
          className={TILE_CLASS_NAME}
        >
          <GroupIcon groupKey={group.key} size={48} />
          <Text variant={labelVariant} weight="semibold" className="text-center">
            {formatName(group)}
          </Text>
        </Touchable>
      ))}
    </TileGrid>
  );
}
