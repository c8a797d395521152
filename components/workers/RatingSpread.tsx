import type { WorkerDetail } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STAR_VALUES, Stars } from '@/components/ui/Stars';
import { Text, useFontSize } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const RATINGS_DESCENDING = [...STAR_VALUES].reverse();
const DIGIT_WIDTH_EM = 0.7;

export function RatingSpread({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  // Every count gets the width of the longest, so that the bars share one scale.
  const countWidth = String(worker.ratingCount).length * useFontSize('caption') * DIGIT_WIDTH_EM;
  const average = formatRating(worker);

  function renderBar(rating: number): ReactNode {
    const count = worker.ratingDistribution[rating - 1] ?? 0;
    return (
      <View
        key={rating}
        accessible
        role="img"
        aria-label={`${t('worker.reviews.stars', { rating })}, ${t('worker.page.reviewCount', { count })}`}
        className="flex-row items-center gap-2"
      >
        <Text variant="caption" color="slate" className="min-w-3 text-center">
          {rating}
        </Text>
        <View className="h-2 flex-1 overflow-hidden rounded-full bg-fill">
          <View
            className="h-full rounded-full bg-sage"
            style={{ width: `${(100 * count) / worker.ratingCount}%` }}
          />
        </View>
        <Text variant="caption" color="muted" style={{ minWidth: countWidth }}>
          {count}
        </Text>
      </View>
    );
  }

  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <Text variant="display">{average}</Text>
        <Stars rating={worker.ratingAvg} label={t('worker.reviews.stars', { rating: average })} />
        <Text variant="caption" color="muted">
          {t('worker.page.reviewCount', { count: worker.ratingCount })}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">{RATINGS_DESCENDING.map(renderBar)}</View>
    </View>
  );
}
