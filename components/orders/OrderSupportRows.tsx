import type { Order } from '@jianglin/contract';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlineRow } from '@/components/common/HotlineRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopyText } from '@/hooks/useCopyText';

export function OrderSupportRows({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  return (
    <RowGroup>
      <ListRow
        icon={Hash}
        title={t('orders.detail.number')}
        description={order.number}
        trailing={
          <Button
            label={t('orders.detail.copy')}
            aria-label={t('orders.detail.copyNumber')}
            variant="text"
            size="small"
            className="-mr-2"
            onPress={() => copyText(order.number)}
          />
        }
      />
      <ListRow
        icon={Flag}
        title={t('orders.report.action')}
        description={t('orders.report.actionHint')}
        onPress={() => navigation.navigate('Report', { orderId: order.id })}
      />
      <HotlineRow />
    </RowGroup>
  );
}
