import { reportInputSchema, type ReportInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { HotlineButton } from '@/components/common/HotlineButton';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormReasonField } from '@/components/forms/FormReasonField';
import { OrderSummaryCard } from '@/components/orders/OrderSummaryCard';
import { OwnReportCard } from '@/components/orders/OwnReportCard';
import { PartyOrderScreen } from '@/components/orders/PartyOrderScreen';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReportOrder } from '@/hooks/useOrders';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/lib/navigation';
import type { PartyOrder } from '@/lib/partyOrder';
import { useToast } from '@/providers/ToastProvider';

function ReportForm({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const navigation = useAppNavigation();
  const report = useReportOrder(order);
  const form = useContractForm(reportInputSchema, { reason: '', photoUrls: [] });
  const { isDirty, isSubmitting } = form.formState;
  // The form stays on screen while its own report is sent and the screen closes.
  const earlierReport =
    report.isPending || report.data ? null : order.reports.find(({ status }) => status === 'open');
  const releaseGuard = useDiscardGuard(isDirty && !earlierReport);

  async function sendReport(body: ReportInput): Promise<void> {
    await report.mutateAsync({ params: { id: order.id }, body });
    playSuccessHaptic();
    showSuccess(t('orders.report.sent'));
    releaseGuard();
    navigation.popTo('OrderDetail', { orderId: order.id });
  }

  if (earlierReport) {
    return (
      <AppScreen title={t('orders.report.title')} footer={<HotlineButton />}>
        <Banner tone="info" message={t('orders.report.pending', { number: order.number })} />
        <OwnReportCard report={earlierReport} />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={t('orders.report.title')}
      footer={
        <ActionButton
          label={t('orders.report.submit')}
          isBusy={isSubmitting}
          onPress={() => form.submitForm(sendReport)}
        />
      }
    >
      <View className="gap-3">
        <OrderSummaryCard order={order} />
        {order.autoCompleteAt !== null && order.viewerRole === 'customer' && (
          <Banner tone="info" message={t('orders.report.autoCompleteNotice')} />
        )}
        <Text color="slate">{t('orders.report.intro')}</Text>
        <FormReasonField
          control={form.control}
          name="reason"
          presets={t(`orders.report.reasons.${order.viewerRole}`, { returnObjects: true })}
        />
      </View>
      <FormPhotoField
        control={form.control}
        name="photoUrls"
        label={t('orders.report.photos')}
        purpose="order"
      />
    </AppScreen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PartyOrderScreen title={t('orders.report.title')} orderId={route.params.orderId}>
      {(order) => <ReportForm order={order} />}
    </PartyOrderScreen>
  );
}
