import type { Order, OrderChange } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCloseChange } from '@/hooks/useOrders';
import { playSuccessHaptic } from '@/lib/haptics';
import { getActorKey } from '@/lib/orderHistory';
import { useConfirmation } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { ActionRow } from './ActionRow';

interface OpenProposalCardProps {
  order: Order;
  change: OrderChange;
}

export function OpenProposalCard({ order, change }: OpenProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTimeWindow } = useFormat();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const accept = useCloseChange(order, 'acceptChange');
  const decline = useCloseChange(order, 'declineChange');
  const withdraw = useCloseChange(order, 'withdrawChange');

  const { priceCny, previousPriceCny, photoUrl } = change;
  const params = { id: change.id };
  const isOwn = change.proposedBy === order.viewerRole;
  const actor = t(`orders.actor.${getActorKey(order, change.proposedBy)}`);
  const terms = priceCny === null ? formatTimeWindow(change) : formatMoney(priceCny);

  function getComparison(): string {
    if (priceCny === null)
      return t('orders.proposal.currentTime', { time: formatTimeWindow(order) });
    return t(`orders.proposal.${priceCny > previousPriceCny ? 'increase' : 'decrease'}`, {
      price: formatMoney(previousPriceCny),
      difference: formatMoney(Math.abs(priceCny - previousPriceCny)),
    });
  }

  async function handleAccept(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('orders.proposal.acceptTitle', { terms }),
      message: t('orders.proposal.acceptMessage'),
      confirmLabel: t('orders.proposal.accept'),
    });
    // A withdrawal unmounts this card behind the dialog, and `mutate` then calls no callback.
    if (isConfirmed) await accept.mutateAsync({ params }).then(playSuccessHaptic, showError);
  }

  return (
    <View
      role="group"
      aria-label={t('orders.proposal.cardLabel')}
      className="overflow-hidden rounded-xl border border-warningBorder"
    >
      <View className="bg-warningFill px-3.5 py-2">
        <Text variant="label" color="warningText">
          {t(`orders.timeline.${priceCny === null ? 'timeProposal' : 'priceProposal'}`, { actor })}
        </Text>
      </View>
      <View className="gap-2.5 p-3.5">
        <View>
          <Text variant={priceCny === null ? 'heading' : 'headline'}>{terms}</Text>
          <Text color="slate">{getComparison()}</Text>
        </View>
        <Text>{t('orders.status.reason', { reason: change.reason })}</Text>
        {photoUrl ? <PhotoThumbnails photos={[photoUrl]} /> : null}
        {isOwn ? (
          <ActionButton
            label={t('orders.proposal.withdraw')}
            variant="secondary"
            isBusy={withdraw.isPending}
            onPress={() => withdraw.mutate({ params })}
          />
        ) : (
          <ActionRow
            actions={[
              {
                label: t('orders.proposal.decline'),
                variant: 'secondary',
                isBusy: decline.isPending,
                onPress: () => decline.mutate({ params }),
              },
              {
                label: t('orders.proposal.accept'),
                isBusy: accept.isPending,
                onPress: handleAccept,
              },
            ]}
          />
        )}
        <Text variant="caption" color="muted" className="text-center">
          {t(isOwn ? 'orders.proposal.sentHint' : 'orders.proposal.receivedHint')}
        </Text>
      </View>
    </View>
  );
}
