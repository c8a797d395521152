import type { Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function CompletedOrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('orders.detail.bookAgain')}
        variant={order.review ? 'primary' : 'secondary'}
        className="max-w-full grow"
        onPress={() => navigation.navigate('PostRequest', { copyRequestId: order.requestId })}
      />
      {!order.review && (
        <Button
          label={t('orders.review.action')}
          className="max-w-full grow"
          onPress={() => navigation.navigate('Review', { orderId: order.id })}
        />
      )}
    </View>
  );
}
