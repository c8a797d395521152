import type { Review } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlagButton } from '@/components/moderation/FlagButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { ReplyButton } from './ReplyButton';

interface ReviewCardProps {
  review: Review;
  /** The reviewed worker may reply once. Nobody can flag their own text. */
  viewer: 'author' | 'worker' | 'visitor';
}

export const ReviewCard = memo(function ReviewCard({ review, viewer }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const tradeName = useTrade(review.tradeId)?.name;
  // The keys reset each button's sheet when a list recycles this card for another review.
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} size={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{review.authorName}</Text>
          <Stars
            rating={review.rating}
            label={t('worker.reviews.stars', { rating: review.rating })}
          />
        </View>
        {viewer !== 'author' && (
          <FlagButton key={review.id} subjectType="review" subjectId={review.id} />
        )}
      </View>
      {review.comment ? <Text>{review.comment}</Text> : null}
      <Text variant="caption" color="muted">
        {[tradeName, formatDate(review.createdAt)].filter(Boolean).join(' · ')}
      </Text>
      {review.reply !== null && (
        <View className="flex-row items-start border-l-2 border-sageBorder pl-3">
          <View className="flex-1">
            <Text variant="caption" weight="semibold" color="sage">
              {t('worker.reviews.workerReply')}
            </Text>
            <Text color="slate">{review.reply}</Text>
          </View>
          {viewer !== 'worker' && (
            <FlagButton key={review.id} subjectType="reply" subjectId={review.id} />
          )}
        </View>
      )}
      {review.reply === null && viewer === 'worker' && (
        <ReplyButton key={review.id} review={review} />
      )}
    </Card>
  );
});
