import { isWorkOutstanding, type Order } from '@jianglin/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DoorCodeSheet } from './DoorCodeSheet';

export function WorkerDoorCode({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isWorkOutstanding(order.status)) return null;

  function renderState(): ReactNode {
    if (order.doorCodeConfirmedAt) {
      return (
        <Banner
          tone="success"
          title={t('orders.doorCode.confirmedTitle')}
          message={t('orders.doorCode.workerConfirmed')}
        />
      );
    }
    if (order.doorCodeAttemptsLeft === 0) {
      return <Banner tone="warning" message={t('orders.doorCode.workerLocked')} />;
    }
    return (
      <Card variant="tint" className="gap-3">
        <Text color="slate">{t('orders.doorCode.workerHint')}</Text>
        <ActionButton
          label={t('orders.doorCode.enter')}
          icon={KeyRound}
          variant="outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
    );
  }

  return (
    <>
      {renderState()}
      <DoorCodeSheet
        orderId={order.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
