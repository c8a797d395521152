import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export interface CaseCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  excerpt?: string | null;
  statusChip?: ReactNode;
  timestamp?: string;
  onPress: () => void;
}

export function CaseCard({
  leading,
  title,
  subtitle,
  excerpt,
  statusChip,
  timestamp,
  onPress,
}: CaseCardProps): ReactNode {
  const { formatAge } = useFormat();
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      {leading}
      <View className="flex-1 gap-1.5">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="subheading" numberOfLines={2} className="max-w-full">
              {title}
            </Text>
            {timestamp ? (
              <Text variant="caption" color="muted">
                {formatAge(timestamp)}
              </Text>
            ) : null}
          </View>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        {excerpt ? (
          <Text color="slate" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
        {statusChip}
      </View>
      <View className="-mx-1 self-center">
        <Icon icon={ChevronRight} size={18} color="ring" />
      </View>
    </Card>
  );
}
