import { isOrderActive, type Order } from '@jianglin/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceMap } from '@/components/location/PlaceMap';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { formatDistrict } from '@/lib/format';

/** The map and the Copy button that follow an order's written address. */
export function OrderPlace({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { addressLine, lat, lng, isApproximate } = order;

  if (addressLine === null) {
    return (
      <Text variant="caption" color="muted">
        {t('orders.detail.addressHidden')}
      </Text>
    );
  }
  if (!isOrderActive(order.status)) return null;

  // The copy is pasted into a navigation app, which needs the district's Chinese name.
  const fullAddress = `${formatDistrict(order.district, 'zh')} ${addressLine}`;
  return (
    <>
      {!isApproximate && lat !== null && lng !== null && (
        <PlaceMap coordinates={{ lat, lng }} label={t('orders.detail.map')} />
      )}
      {isApproximate && order.viewerRole === 'worker' && (
        <Text variant="caption" color="muted">
          {t('orders.detail.noExactPlace')}
        </Text>
      )}
      <Button
        label={t('orders.detail.copyAddress')}
        icon={Copy}
        variant="secondary"
        size="small"
        onPress={() => copyText(fullAddress)}
      />
    </>
  );
}
