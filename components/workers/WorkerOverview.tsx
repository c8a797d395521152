import { LIMITS, type WorkerDetail } from '@jianglin/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerificationChip } from '@/components/common/StatusChips';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { GroupIcon } from '@/components/trades/TradeIcon';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Statistics } from '@/components/ui/Statistics';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { RatingSpread } from './RatingSpread';

function ReputationCard({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const { keptQuotePercent } = worker;
  return (
    <View className="gap-2">
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-4">
          <UserAvatar name={worker.displayName} avatarUrl={worker.avatarUrl} size={80} />
          <View className="flex-1 gap-1">
            <Text variant="title">{worker.displayName}</Text>
            <VerificationChip status={worker.verification} />
          </View>
        </View>
        <Divider />
        <Statistics
          items={[
            { label: t('worker.page.rating'), value: formatRating(worker) },
            { label: t('worker.page.jobsDone'), value: worker.completedJobCount },
            {
              label: t('worker.page.keptQuote'),
              value: keptQuotePercent === null ? '–' : `${keptQuotePercent}%`,
            },
          ]}
        />
      </Card>
      <Text variant="caption" color="muted">
        {t('worker.page.keptQuoteHint', { jobCount: LIMITS.keptQuoteMinJobCount })}
      </Text>
    </View>
  );
}

function TradesByGroup({ tradeIds }: { tradeIds: readonly string[] }): ReactNode {
  const { formatName } = useFormat();
  const groups = useCatalogue().data?.groups ?? [];
  return groups.map((group) => {
    const trades = [...group.trades, ...group.inactiveTrades].filter(({ id }) =>
      tradeIds.includes(id),
    );
    if (trades.length === 0) return null;
    return (
      <View key={group.id} className="flex-row items-center gap-3">
        <GroupIcon groupKey={group.key} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {formatName(group)}
          </Text>
          <Text weight="medium">{trades.map(formatName).join(' · ')}</Text>
        </View>
      </View>
    );
  });
}

/** Everything on a worker's page above the list of reviews. */
export function WorkerOverview({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View className="gap-6">
      <ReputationCard worker={worker} />
      <Section title={t('worker.page.trades')}>
        <TradesByGroup tradeIds={worker.tradeIds} />
      </Section>
      {worker.bio ? (
        <Section title={t('worker.page.bio')}>
          <Text color="slate">{worker.bio}</Text>
        </Section>
      ) : null}
      {worker.certificates.length > 0 && (
        <Section title={t('worker.page.certificates')}>
          <RowGroup>
            {worker.certificates.map(({ kind, expiresOn }) => (
              <ListRow
                key={kind}
                icon={Award}
                title={t(`worker.certificates.kinds.${kind}`)}
                description={t('worker.certificates.validUntil', { date: formatDate(expiresOn) })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {worker.ratingCount > 0 && (
        <Section title={t('worker.page.reviews')}>
          <RatingSpread worker={worker} />
        </Section>
      )}
    </View>
  );
}
