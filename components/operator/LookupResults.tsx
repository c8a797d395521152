import type { LookupResult } from '@jianglin/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { OrderCaseCard } from './OrderCaseCard';
import { PersonRow } from './PersonRow';
import { WorkerCaseRow } from './WorkerCaseRow';

function AccountRow({ user }: { user: NonNullable<LookupResult['user']> }): ReactNode {
  const { id: userId, displayName, verification } = user;
  if (!verification) return <PersonRow name={displayName} avatarUrl={null} />;
  return <WorkerCaseRow worker={{ userId, displayName, verification, avatarUrl: null }} />;
}

export function LookupResults({ result: { user, orders } }: { result: LookupResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!user && orders.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('operator.lookup.empty.title')}
        message={t('operator.lookup.empty.message')}
      />
    );
  }
  return (
    <>
      {user && (
        <Section title={t('operator.lookup.account')}>
          <RowGroup>
            <AccountRow user={user} />
          </RowGroup>
        </Section>
      )}
      <Section title={t('operator.lookup.orders')}>
        {orders.length === 0 && <Text color="muted">{t('operator.lookup.noOrders')}</Text>}
        {orders.map((order) => (
          <OrderCaseCard
            key={order.id}
            order={order}
            statusChip={<OrderStatusChip status={order.status} />}
            onPress={() => navigation.navigate('OrderCase', { orderId: order.id })}
          />
        ))}
      </Section>
    </>
  );
}
