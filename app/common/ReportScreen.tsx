import { reportInputSchema, type ReportInput } from '@jianglin/contract';
import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { HotlineButton } from '@/components/common/HotlineButton';
import { OwnReportCard } from '@/components/orders/OwnReportCard';
import { PartyOrderScreen } from '@/components/orders/PartyOrderScreen';
import { ReportFields } from '@/components/orders/ReportFields';
import { Banner } from '@/components/ui/Banner';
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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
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
      scrollRef={scrollRef}
      footer={
        <ActionButton
          label={t('orders.report.submit')}
          isBusy={isSubmitting}
          onPress={() => form.submitForm(sendReport)}
        />
      }
    >
      <FormProvider {...form}>
        <ReportFields
          order={order}
          onInvalidSection={(offsetY) => scrollRef.current?.scrollTo({ y: offsetY })}
        />
      </FormProvider>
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
