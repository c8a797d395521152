import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/lib/theme';

interface LatestMessagesPillProps {
  unseenCount: number;
  onPress: () => void;
}

export function LatestMessagesPill({ unseenCount, onPress }: LatestMessagesPillProps): ReactNode {
  const { t } = useTranslation();
  const label = unseenCount > 0 ? t('chat.newMessages', { count: unseenCount }) : t('chat.latest');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-3 right-4 flex-row items-center justify-center gap-1 rounded-full bg-panel px-3"
      style={{ boxShadow: shadows.raised }}
    >
      <Icon icon={ArrowDown} size={18} color="white" />
      {unseenCount > 0 && (
        <Text variant="label" color="white" className="pr-1">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
