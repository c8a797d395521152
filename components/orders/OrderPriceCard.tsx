import { isWorkOutstanding, type Order } from '@jianglin/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuoteTerms } from '@/components/quotes/QuoteTerms';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePriceHistoryText } from '@/hooks/useJobRecord';
import { listAgreedPricesCny } from '@/lib/orderHistory';

export function OrderPriceCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const priceHistoryText = usePriceHistoryText(order);
  const { status, response, warrantyEndsAt } = order;
  const isCompleted = status === 'completed';
  const hasPriceChanged = listAgreedPricesCny(order).length > 1;
  return (
    <Card aria-label={t('orders.price.title')} className="gap-3">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subheading">
          {t(isCompleted ? 'orders.price.final' : 'orders.price.agreed')}
        </Text>
        <Text variant="title" color="sage">
          {formatMoney(order.priceCny)}
        </Text>
      </View>
      {isWorkOutstanding(status) && <InfoRow icon={Lock} text={t('orders.price.locked')} />}
      {(isCompleted || hasPriceChanged) && (
        <InfoRow icon={ReceiptText} label={t('orders.price.history')} text={priceHistoryText} />
      )}
      {warrantyEndsAt ? (
        <InfoRow
          icon={ShieldCheck}
          label={t('orders.price.warrantyEnds')}
          text={formatDate(warrantyEndsAt)}
        />
      ) : null}
      <QuoteTerms
        response={response}
        header={
          <>
            <Divider className="mb-1" />
            <Text variant="label">
              {t('orders.price.originalQuote', { amount: formatMoney(response.quoteCny) })}
            </Text>
          </>
        }
      />
    </Card>
  );
}
