import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import type { OrderTransitions } from '@/hooks/useOrderTransitions';
import type { PartyOrder } from '@/lib/partyOrder';
import { FinishSheet } from './FinishSheet';

interface TransitionSheetsProps {
  order: PartyOrder;
  transitions: OrderTransitions;
}

/** Mounted in every status, so that a live update does not discard a half-written reason. */
export function TransitionSheets({ order, transitions }: TransitionSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { sheetAction, closeSheet, submitSheet } = transitions;
  return (
    <>
      <FinishSheet
        order={order}
        isOpen={sheetAction === 'finish'}
        onClose={closeSheet}
        onSubmit={submitSheet}
      />
      <ReasonSheet
        isOpen={sheetAction === 'dispute'}
        onClose={closeSheet}
        title={t('orders.dispute.title')}
        message={t('orders.dispute.message')}
        presets={t('orders.dispute.reasons', { returnObjects: true })}
        photosLabel={t('orders.dispute.photos')}
        submitLabel={t('orders.dispute.submit')}
        onSubmit={submitSheet}
      />
      <ReasonSheet
        isOpen={sheetAction === 'cancel'}
        onClose={closeSheet}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        presets={t(`orders.cancel.reasons.${order.viewerRole}`, { returnObjects: true })}
        submitLabel={t('orders.cancel.submit')}
        isDestructive
        onSubmit={submitSheet}
      />
    </>
  );
}
