import type { WorkerSummary } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerificationChip } from '@/components/common/StatusChips';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { StarGlyph } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';

interface WorkerIdentityProps {
  worker: WorkerSummary;
  /** One more fact after the job count, such as the distance. */
  detail?: string;
  avatarSize?: number;
  onPress?: () => void;
}

export function WorkerIdentity({
  worker,
  detail,
  avatarSize = 48,
  onPress,
}: WorkerIdentityProps): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
      className="shrink grow flex-row items-center gap-3"
    >
      <UserAvatar name={worker.displayName} avatarUrl={worker.avatarUrl} size={avatarSize} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading" className="shrink">
            {worker.displayName}
          </Text>
          {!worker.isDeleted && <VerificationChip status={worker.verification} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <View className="flex-row items-center gap-1">
            {worker.ratingCount > 0 && <StarGlyph size={16} fillRatio={1} />}
            <Text variant="label">{formatRating(worker)}</Text>
          </View>
          <Text color="slate">
            {t('worker.identity.jobsDone', { count: worker.completedJobCount })}
          </Text>
          {detail ? <Text color="slate">{detail}</Text> : null}
        </View>
        {worker.keptQuotePercent !== null && (
          <Text variant="caption" weight="medium" color="sage">
            {t('worker.identity.keptQuote', { percent: worker.keptQuotePercent })}
          </Text>
        )}
      </View>
    </Container>
  );
}
