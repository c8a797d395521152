import type { JobDetail } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuoteTerms } from '@/components/quotes/QuoteTerms';
import { StatusPanel } from '@/components/requests/StatusPanel';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { QuoteStatusChip } from './QuoteStatusChip';

/** The worker's quote, under what has become of it. */
export function SentQuote({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { response } = job;
  if (!response) return null;
  const outcome = job.order ? 'chosen' : job.status;
  return (
    <View className="gap-3">
      <StatusPanel
        statusChip={<QuoteStatusChip requestStatus={job.status} response={response} />}
        headline={t(`worker.job.outcome.${outcome}.title`)}
        paragraphs={[t(`worker.job.outcome.${outcome}.message`)]}
        isMuted={outcome !== 'open' && outcome !== 'chosen'}
      />
      <Card aria-label={t('worker.quote.price')} className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="subheading">{t('worker.quote.price')}</Text>
          <Text variant="headline">{formatMoney(response.quoteCny)}</Text>
        </View>
        <QuoteTerms response={response} />
      </Card>
    </View>
  );
}
