import { isWorkOutstanding, type Order } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findOpenChange } from '@/lib/orderHistory';
import { ActionRow } from './ActionRow';
import { ProposalSheet, type ProposalSubject } from './ProposalSheet';

const SUBJECTS: readonly ProposalSubject[] = ['price', 'time'];

/** The sheets stay mounted without the buttons, so that a live update does not discard input. */
export function ProposalButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [openSubject, setOpenSubject] = useState<ProposalSubject>();
  const canPropose = isWorkOutstanding(order.status) && !findOpenChange(order);

  return (
    <>
      {canPropose && (
        <ActionRow
          actions={SUBJECTS.map((subject) => ({
            label: t(`orders.proposal.${subject}.action`),
            variant: 'secondary',
            onPress: () => setOpenSubject(subject),
          }))}
        />
      )}
      {SUBJECTS.map((subject) => (
        <ProposalSheet
          key={subject}
          order={order}
          subject={subject}
          isOpen={openSubject === subject}
          onClose={() => setOpenSubject(undefined)}
        />
      ))}
    </>
  );
}
