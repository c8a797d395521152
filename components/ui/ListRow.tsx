import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { IconWell } from './IconWell';
import { RowText } from './RowText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  trailing,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactNode {
  const row = (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-3">
      {icon && <IconWell icon={icon} shape="circle" tone={isDestructive ? 'error' : 'tint'} />}
      <RowText
        title={title}
        description={description}
        color={isDestructive ? 'destructive' : 'ink'}
      />
      {value ? (
        <Text color="muted" className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && <Icon icon={ChevronRight} size={18} color="ring" />}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className="active:bg-fill">
      {row}
    </Touchable>
  ) : (
    row
  );
}
