import { LIMITS, type Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function CustomerDoorCode({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { doorCode, doorCodeAttemptsLeft, doorCodeConfirmedAt } = order;
  const name = order.worker.displayName;
  if (!doorCode) return null;

  if (doorCodeConfirmedAt) {
    const time = formatDateTime(doorCodeConfirmedAt);
    return (
      <Banner
        tone="success"
        title={t('orders.doorCode.confirmedTitle')}
        message={t('orders.doorCode.customerConfirmed', { name, time })}
      />
    );
  }
  if (doorCodeAttemptsLeft === 0) {
    return <Banner tone="warning" message={t('orders.doorCode.customerLocked')} />;
  }

  const digits = [...doorCode];
  return (
    <Card variant="tint" className="gap-2.5">
      <View
        accessible
        role="img"
        aria-label={t('orders.doorCode.digits', { digits: digits.join(' ') })}
        className="flex-row flex-wrap items-center justify-between gap-2"
      >
        <Text variant="subheading">{t('orders.doorCode.title')}</Text>
        <View className="flex-row gap-1.5">
          {digits.map((digit, index) => (
            <View key={index} className="min-w-10 items-center rounded-lg bg-white px-2 py-1">
              <Text variant="headline" color="sage">
                {digit}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Text color="slate">{t('orders.doorCode.customerHint', { name })}</Text>
      {doorCodeAttemptsLeft < LIMITS.doorCodeAttemptCount && (
        <FieldError
          message={t('orders.doorCode.customerFailures', { count: doorCodeAttemptsLeft })}
        />
      )}
    </Card>
  );
}
