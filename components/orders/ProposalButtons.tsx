import { isWorkOutstanding, type Order } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { findOpenChange } from '@/lib/orderHistory';
import { ActionRow } from './ActionRow';
import { ProposalSheet, type ProposalSubject } from './ProposalSheet';

const SUBJECTS: readonly ProposalSubject[] = ['price', 'time'];

/** The sheets stay mounted without the buttons, so that a live update does not discard input. */
export function ProposalButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [openSubject, setOpenSubject] = useState<ProposalSubject>();

  function renderButtons(): ReactNode {
    if (!isWorkOutstanding(order.status)) return null;
    if (findOpenChange(order))
      return <Banner tone="info" message={t('orders.proposal.oneAtATime')} />;
    return (
      <ActionRow
        actions={SUBJECTS.map((subject) => ({
          label: t(`orders.proposal.${subject}.action`),
          variant: 'secondary',
          onPress: () => setOpenSubject(subject),
        }))}
      />
    );
  }

  return (
    <>
      {renderButtons()}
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
