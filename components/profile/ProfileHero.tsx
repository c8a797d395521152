import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerificationChip } from '@/components/common/StatusChips';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { StarGlyph } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useActiveRole, useMe } from '@/hooks/useMe';
import { formatPhone } from '@/lib/format';

export function ProfileHero(): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const navigation = useAppNavigation();
  const { displayName, avatarUrl, phone, worker } = useMe();
  const activeRole = useActiveRole();
  const activeWorker = activeRole === 'worker' ? worker : null;

  return (
    <Hero className="gap-3">
      <Touchable
        onPress={() => navigation.navigate('EditProfile')}
        className="flex-row items-center gap-3.5"
      >
        <View className="rounded-full bg-white/30 p-[3px]">
          <UserAvatar name={displayName} avatarUrl={avatarUrl} size={68} />
        </View>
        <View className="flex-1">
          <Text variant="title" color="white" numberOfLines={2}>
            {displayName}
          </Text>
          {phone ? <Text color="onSage">{formatPhone(phone)}</Text> : null}
        </View>
        <View
          role="img"
          aria-label={t('profile.edit.title')}
          className="rounded-full bg-white/15 p-2.5"
        >
          <Icon icon={Pencil} size={16} color="white" />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-2 border-t border-white/15 pt-3">
        {activeRole && <Chip label={t(`profile.roles.${activeRole}`)} tone="white" />}
        {activeWorker && <VerificationChip status={activeWorker.verification} />}
        {activeWorker?.verification === 'verified' && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <StarGlyph size={16} fillRatio={1} />
            <Text weight="medium" color="white" className="shrink">
              {formatRating(activeWorker)}
              {' · '}
              {t('worker.identity.jobsDone', { count: activeWorker.completedJobCount })}
            </Text>
          </View>
        )}
      </View>
    </Hero>
  );
}
