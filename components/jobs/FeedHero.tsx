import type { WorkerProfile } from '@jianglin/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetAvailability } from '@/hooks/useWorkerProfile';

function AvailabilitySwitch({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useSetAvailability();
  return (
    <View className="items-center rounded-xl bg-white px-2.5 pb-2">
      <Switch
        label={t('worker.feed.availability')}
        isOn={!(isPending ? variables?.body.isPaused : isPaused)}
        isDisabled={!isOnline || isPending}
        onChange={(isOn) => mutate({ body: { isPaused: !isOn } })}
      />
      <Text aria-hidden variant="caption" weight="semibold" color="sageDark">
        {t('worker.feed.availability')}
      </Text>
    </View>
  );
}

interface FeedHeroProps {
  profile: WorkerProfile;
  heading: string;
}

export function FeedHero({ profile, heading }: FeedHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistrict } = useFormat();
  const navigation = useAppNavigation();
  const { baseDistrict, radiusKm } = profile;
  const area = [baseDistrict && formatDistrict(baseDistrict), t('worker.feed.radius', { radiusKm })]
    .filter(Boolean)
    .join(' · ');
  return (
    <Hero className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="title" color="white">
          {heading}
        </Text>
        <Touchable
          aria-label={t('worker.feed.editArea', { area })}
          onPress={() => navigation.navigate('WorkerOnboarding')}
          className="-mb-2 flex-row items-center gap-0.5"
        >
          <Text color="onSage" className="shrink">
            {area}
          </Text>
          <Icon icon={ChevronRight} size={16} color="onSage" />
        </Touchable>
      </View>
      <AvailabilitySwitch isPaused={profile.isPaused} />
    </Hero>
  );
}
