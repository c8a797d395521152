import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { PriceGuide } from '@/components/pricing/PriceGuide';
import type { RequestValues } from '@/lib/requestDraft';

export function BudgetSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<RequestValues>();
  const [tradeId, district] = useWatch({ control, name: ['tradeId', 'district'] });
  return (
    <>
      <FormTextField
        control={control}
        name="budgetCny"
        label={t('customer.post.budget')}
        placeholder={t('customer.post.budgetPlaceholder')}
        prefix="¥"
        inputMode="numeric"
      />
      <PriceGuide tradeId={tradeId} district={district} />
    </>
  );
}
