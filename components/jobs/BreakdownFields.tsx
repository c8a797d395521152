import { responseInputSchema } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { BREAKDOWN_FIELDS, type QuoteForm } from '@/hooks/useQuoteForm';
import { useUiSettings } from '@/lib/uiSettings';

const { shape } = responseInputSchema;

function BreakdownTotal({ form }: { form: QuoteForm }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const values = useWatch({ control: form.control });
  const totalCny = BREAKDOWN_FIELDS.reduce(
    (sum, name) => sum + (shape[name].safeParse(values[name]).data ?? 0),
    0,
  );
  const amount = formatMoney(totalCny);

  if (totalCny > 0 && totalCny !== shape.quoteCny.safeParse(values.quoteCny).data) {
    return (
      <Button
        label={t('worker.quote.useTotal', { amount })}
        variant="outline"
        size="small"
        onPress={() => form.setPrice(totalCny)}
      />
    );
  }
  return (
    <Text variant="caption" color="muted">
      {totalCny > 0
        ? t('worker.quote.breakdownTotal', { amount })
        : t('worker.quote.breakdownHint')}
    </Text>
  );
}

export function BreakdownFields({ form }: { form: QuoteForm }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useUiSettings();
  return (
    <View role="group" aria-label={t('worker.quote.breakdown')} className="gap-2">
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-2'}>
        {BREAKDOWN_FIELDS.map((name) => (
          <View key={name} className={isLargeText ? undefined : 'flex-1'}>
            <FormTextField
              control={form.control}
              name={name}
              label={t(`requests.terms.${name}`)}
              prefix="¥"
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      <BreakdownTotal form={form} />
    </View>
  );
}
