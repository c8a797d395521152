import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';

interface PersonRowProps {
  name: string;
  avatarUrl: string | null;
  description?: string;
  onPress?: () => void;
}

export function PersonRow({ name, avatarUrl, description, onPress }: PersonRowProps): ReactNode {
  const row = (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <UserAvatar name={name} avatarUrl={avatarUrl} size={38} />
      <RowText title={name} description={description} />
      {onPress && <Icon icon={ChevronRight} size={18} color="ring" />}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable onPress={() => onPress()} className="active:bg-fill">
      {row}
    </Touchable>
  );
}
