import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/lib/theme';

const ROLE_ICONS = { customer: House, worker: Wrench };

interface RoleCardProps {
  roleName: keyof typeof ROLE_ICONS;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function RoleCard({ roleName, isBusy, isDisabled, onPress }: RoleCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, tags } = t(`auth.role.${roleName}`, { returnObjects: true });
  return (
    <Touchable
      accessibilityHint={message}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className="gap-4 rounded-2xl border border-sage/35 bg-sageWash p-4"
    >
      <View className="flex-row items-center gap-3">
        <IconWell icon={ROLE_ICONS[roleName]} size={52} tone="sage" />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{title}</Text>
          <Text color="slate">{message}</Text>
        </View>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.sage} />
        ) : (
          <Icon icon={ChevronRight} color="sage" />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {tags.map((tag) => (
          <Chip key={tag} label={tag} tone="success" />
        ))}
      </View>
    </Touchable>
  );
}
