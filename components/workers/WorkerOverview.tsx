import { LIMITS, type WorkerDetail } from '@jianglin/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerificationChip } from '@/components/common/StatusChips';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Statistics } from '@/components/ui/Statistics';
import { Text } from '@/components/ui/Text';
import { useTradeLookup } from '@/hooks/useCatalogue';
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

/** Everything on a worker's page above the list of reviews. */
export function WorkerOverview({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const findTrade = useTradeLookup();
  const trades = worker.tradeIds.flatMap((tradeId) => findTrade(tradeId) ?? []);
  return (
    <View className="gap-6">
      <ReputationCard worker={worker} />
      <Section title={t('worker.page.trades')}>
        <View className="flex-row flex-wrap gap-2">
          {trades.map(({ trade, fullName }) => (
            <Chip key={trade.id} label={fullName} tone="tint" />
          ))}
        </View>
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
