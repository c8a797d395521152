import type { Order, OrderAction, OrderTransition, StatusInput } from '@jianglin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { useFormat } from './useFormat';
import { useChangeOrderStatus } from './useOrders';

type TransitionDetails = Partial<Omit<StatusInput, 'status'>>;

export interface OrderTransitions {
  /** Asks for confirmation, or opens the sheet that collects the reason and photos. */
  beginTransition: (transition: OrderTransition) => Promise<void>;
  isSending: (transition: OrderTransition) => boolean;
  sheetAction: OrderAction | undefined;
  submitSheet: (details: TransitionDetails) => Promise<void>;
  closeSheet: () => void;
}

export function useOrderTransitions(order: Order): OrderTransitions {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const statusChange = useChangeOrderStatus();
  const [sheetTransition, setSheetTransition] = useState<OrderTransition>();

  async function sendTransition(
    { to }: OrderTransition,
    details?: TransitionDetails,
  ): Promise<void> {
    await statusChange.mutateAsync({ params: { id: order.id }, body: { ...details, status: to } });
    playSuccessHaptic();
  }

  async function beginTransition(transition: OrderTransition): Promise<void> {
    const { action } = transition;
    if (action !== 'start' && action !== 'complete') return setSheetTransition(transition);
    const isConfirmed = await requestConfirmation({
      title: t(`orders.${action}.title`),
      message: t(`orders.${action}.message`, { amount: formatMoney(order.priceCny) }),
      confirmLabel: t(`orders.${action}.confirm`),
      cancelLabel: t('orders.detail.notYet'),
    });
    if (isConfirmed) await sendTransition(transition).catch(showError);
  }

  async function submitSheet(details: TransitionDetails): Promise<void> {
    if (sheetTransition) await sendTransition(sheetTransition, details);
  }

  return {
    beginTransition,
    isSending: ({ to }) => statusChange.isPending && statusChange.variables?.body.status === to,
    sheetAction: sheetTransition?.action,
    submitSheet,
    closeSheet: () => setSheetTransition(undefined),
  };
}
