import { doorCodeInputSchema, LIMITS } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { CodeInput } from '@/components/ui/CodeInput';
import { Sheet } from '@/components/ui/Sheet';
import { useContractForm } from '@/hooks/useContractForm';
import { useCheckDoorCode } from '@/hooks/useOrders';
import { extractDigitCode } from '@/lib/digitCode';
import { playSuccessHaptic } from '@/lib/haptics';

interface DoorCodeSheetProps {
  orderId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Attempts are limited, so the last digit does not submit the code by itself. */
export function DoorCodeSheet({ orderId, isOpen, onClose }: DoorCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const doorCodeCheck = useCheckDoorCode();
  const form = useContractForm(doorCodeInputSchema, { code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;

  async function checkCode(body: { code: string }): Promise<void> {
    const order = await doorCodeCheck.mutateAsync({ params: { id: orderId }, body });
    const count = order.doorCodeAttemptsLeft;
    if (order.doorCodeConfirmedAt) playSuccessHaptic();
    if (order.doorCodeConfirmedAt || count === 0) return onClose();
    form.setValue('code', '');
    form.setError(
      'code',
      { message: t('orders.doorCode.wrong', { count }) },
      { shouldFocus: true },
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => form.reset()}
      title={t('orders.doorCode.enter')}
      footer={
        <ActionButton
          label={t('orders.doorCode.check')}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitForm(checkCode)}
        />
      }
    >
      <CodeInput
        ref={ref}
        label={t('orders.doorCode.title')}
        length={LIMITS.doorCodeLength}
        value={value}
        onChangeText={(text) => onChange(extractDigitCode(text, LIMITS.doorCodeLength))}
        error={fieldState.error?.message}
      />
    </Sheet>
  );
}
