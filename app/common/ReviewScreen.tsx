import { ERRORS, LIMITS, reviewInputSchema } from '@jianglin/contract';
import type { ErrorCode, Order, ReviewInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormRatingField } from '@/components/orders/FormRatingField';
import { PartyOrderScreen } from '@/components/orders/PartyOrderScreen';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReviewOrder } from '@/hooks/useOrders';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/lib/navigation';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useToast } from '@/providers/ToastProvider';

/** A link can open this screen for any order, so it states the refusal before the user types. */
function getRefusalCode(order: Order): ErrorCode | null {
  if (order.review) return 'review_exists';
  if (order.viewerRole !== 'customer') return 'forbidden';
  return order.status === 'completed' ? null : 'review_not_available';
}

function ReviewForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { showSuccess } = useToast();
  const navigation = useAppNavigation();
  const review = useReviewOrder(order);
  const form = useContractForm(reviewInputSchema, { rating: 0, comment: '' });
  const { isDirty, isSubmitting } = form.formState;
  // The form stays on screen while its own review is sent and the screen closes.
  const refusalCode = review.isPending || review.data ? null : getRefusalCode(order);
  const releaseGuard = useDiscardGuard(isDirty && !refusalCode);
  const { displayName: name, avatarUrl } = order.worker;

  function openOrder(): void {
    navigation.popTo('OrderDetail', { orderId: order.id });
  }

  async function sendReview(body: ReviewInput): Promise<void> {
    await review.mutateAsync({ params: { id: order.id }, body });
    playSuccessHaptic();
    showSuccess(t('orders.review.sent'));
    releaseGuard();
    openOrder();
  }

  if (refusalCode) {
    const viewer = order.viewerRole === 'customer' ? 'author' : 'worker';
    return (
      <AppScreen
        title={t('orders.review.title')}
        footer={<Button label={t('orders.detail.backToOrder')} onPress={openOrder} />}
      >
        <Banner tone="info" message={ERRORS[refusalCode][language]} />
        {order.review && <ReviewCard review={order.review} viewer={viewer} />}
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={t('orders.review.title')}
      footer={
        <ActionButton
          label={t('orders.review.submit')}
          isBusy={isSubmitting}
          onPress={() => form.submitForm(sendReview)}
        />
      }
    >
      <View className="items-center gap-2">
        <UserAvatar name={name} avatarUrl={avatarUrl} size={72} />
        <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
          {t('orders.review.question', { name })}
        </Text>
        <FormRatingField control={form.control} name="rating" />
      </View>
      <FormTextField
        control={form.control}
        name="comment"
        label={t('orders.review.comment')}
        placeholder={t('orders.review.placeholder')}
        hint={t('orders.review.hint')}
        lengthLimit={LIMITS.commentLength}
        multiline
      />
    </AppScreen>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PartyOrderScreen title={t('orders.review.title')} orderId={route.params.orderId}>
      {(order) => <ReviewForm order={order} />}
    </PartyOrderScreen>
  );
}
