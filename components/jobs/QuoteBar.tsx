import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QuoteForm } from '@/hooks/useQuoteForm';

export function QuoteBar({ form }: { form: QuoteForm }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <FormTextField
      control={form.control}
      name="quoteCny"
      label={t('worker.quote.price')}
      placeholder={t('worker.quote.pricePlaceholder')}
      hint={t(isOnline ? 'worker.quote.priceHint' : 'common.offline.action')}
      prefix="¥"
      inputMode="numeric"
      action={
        <ActionButton
          label={t('worker.quote.send')}
          hasOfflineMessage={false}
          isBusy={form.isSubmitting}
          onPress={form.sendQuote}
        />
      }
    />
  );
}
