import type { ReportInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormReasonField } from '@/components/forms/FormReasonField';
import { FormSections } from '@/components/forms/FormSections';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { PartyOrder } from '@/lib/partyOrder';
import { OrderSummaryCard } from './OrderSummaryCard';

interface ReportFieldsProps {
  order: PartyOrder;
  onInvalidSection: (offsetY: number) => void;
}

export function ReportFields({ order, onInvalidSection }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ReportInput>();
  const presets = t(`orders.report.reasons.${order.viewerRole}`, { returnObjects: true });

  const introduction = (
    <>
      <OrderSummaryCard order={order} />
      {order.autoCompleteAt !== null && order.viewerRole === 'customer' && (
        <Banner tone="info" message={t('orders.report.autoCompleteNotice')} />
      )}
      <Text color="slate">{t('orders.report.intro')}</Text>
    </>
  );
  const reasonField = (
    <FormReasonField control={control} name="reason" presets={presets} isErrorAboveRows />
  );
  const photoField = (
    <FormPhotoField
      control={control}
      name="photoUrls"
      label={t('orders.report.photos')}
      purpose="order"
    />
  );
  return (
    <FormSections
      onInvalidSection={onInvalidSection}
      sections={[
        { fieldNames: [], content: introduction },
        { fieldNames: ['reason'], content: reasonField },
        { fieldNames: ['photoUrls'], content: photoField },
      ]}
    />
  );
}
