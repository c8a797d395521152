import type { Order } from '@jianglin/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatTranscript } from '@/components/chat/ChatTranscript';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { QuoteTerms } from '@/components/quotes/QuoteTerms';
import { RequestFacts } from '@/components/requests/RequestFacts';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { OrderComplaints } from './OrderComplaints';
import { PersonRow } from './PersonRow';
import { WorkerCaseRow } from './WorkerCaseRow';

export function OrderEvidence({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { customer, worker, response } = order;
  const price = formatMoney(order.priceCny);
  const quote = formatMoney(response.quoteCny);
  return (
    <>
      <OrderComplaints order={order} />
      <RowGroup>
        <PersonRow
          name={customer.displayName}
          avatarUrl={customer.avatarUrl}
          description={t('profile.roles.customer')}
        />
        {worker.isDeleted ? (
          <PersonRow
            name={worker.displayName}
            avatarUrl={null}
            description={t('profile.roles.worker')}
          />
        ) : (
          <WorkerCaseRow worker={worker} />
        )}
      </RowGroup>
      <RequestFacts request={order}>
        <InfoRow
          icon={Wallet}
          label={t('operator.order.price')}
          text={price === quote ? price : t('operator.order.changedPrice', { price, quote })}
        />
        <QuoteTerms response={response} />
      </RequestFacts>
      <Section title={t('operator.order.timeline')}>
        <Card className="gap-3">
          <OrderStatusChip status={order.status} />
          <OrderTimeline order={order} />
        </Card>
      </Section>
      <Section title={t('operator.order.chat')}>
        <ChatTranscript order={order} />
      </Section>
    </>
  );
}
