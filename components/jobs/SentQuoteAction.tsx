import type { JobDetail } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, OfflineActionMessage } from '@/components/common/ActionButton';
import { Button } from '@/components/ui/Button';
import { useAppNavigation, useSwitchRole } from '@/hooks/useAppNavigation';
import { useWithdrawResponse } from '@/hooks/useJobs';
import { useConfirmation } from '@/providers/DialogProvider';

/** The next step after quoting: open the order, withdraw, or return to the feed. */
export function SentQuoteAction({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const switchRole = useSwitchRole();
  const requestConfirmation = useConfirmation();
  const withdrawResponse = useWithdrawResponse(job);
  const { order, response } = job;
  const canWithdraw = job.status === 'open' && response !== null;

  async function handleWithdraw(responseId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('worker.quote.withdrawTitle'),
      message: t('worker.quote.withdrawMessage'),
      confirmLabel: t('worker.quote.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawResponse.mutate({ params: { id: responseId } });
  }

  if (order) {
    return (
      <Button
        label={t('worker.job.openOrder')}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {canWithdraw && (
          <ActionButton
            label={t('worker.quote.withdraw')}
            variant="secondary"
            className="max-w-full grow"
            hasOfflineMessage={false}
            isBusy={withdrawResponse.isPending}
            onPress={() => handleWithdraw(response.id)}
          />
        )}
        <Button
          label={t('worker.job.findOthers')}
          className="max-w-full grow"
          onPress={() => switchRole('worker')}
        />
      </View>
      {canWithdraw && <OfflineActionMessage />}
    </View>
  );
}
