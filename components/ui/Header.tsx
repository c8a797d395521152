import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUiSettings } from '@/lib/uiSettings';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  leading?: ReactNode;
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, leading, action }: HeaderProps): ReactNode {
  const { labels } = useUiSettings();
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      {onBack && <IconButton icon={ArrowLeft} label={labels.back} onPress={onBack} />}
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
