import type { ReceivedResponse } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { ResponseStatusChip } from '@/components/common/StatusChips';
import { FlagButton } from '@/components/moderation/FlagButton';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { WorkerIdentity } from '@/components/workers/WorkerIdentity';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { QuoteTerms } from './QuoteTerms';

interface ReceivedQuoteCardProps {
  response: ReceivedResponse;
  isDistanceApproximate: boolean;
  isLowest: boolean;
  canChoose: boolean;
  /** The quote whose choice is being sent, if any. */
  pendingResponseId: string | undefined;
  onChoose: (response: ReceivedResponse) => void;
}

export const ReceivedQuoteCard = memo(function ReceivedQuoteCard({
  response,
  isDistanceApproximate,
  isLowest,
  canChoose,
  pendingResponseId,
  onChoose,
}: ReceivedQuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { id, worker, status } = response;
  return (
    <Card
      aria-label={t('requests.quotes.cardLabel', { name: worker.displayName })}
      variant={status === 'chosen' ? 'selected' : 'plain'}
      className="gap-3"
    >
      <WorkerIdentity
        worker={worker}
        detail={formatDistance(response.distanceKm, isDistanceApproximate)}
        onPress={() => navigation.navigate('WorkerDetail', { userId: worker.userId })}
      />
      <Divider />
      <View className="-my-1.5 -mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline">{formatMoney(response.quoteCny)}</Text>
          {isLowest && <Chip label={t('requests.quotes.lowest')} tone="tint" />}
          {status !== 'active' && <ResponseStatusChip status={status} />}
        </View>
        <FlagButton subjectType="response" subjectId={id} />
      </View>
      <QuoteTerms response={response} />
      {canChoose && (
        <ActionButton
          label={t('requests.quotes.choose')}
          isBusy={pendingResponseId === id}
          isDisabled={pendingResponseId !== undefined && pendingResponseId !== id}
          onPress={() => onChoose(response)}
        />
      )}
    </Card>
  );
});
