import { LIMITS } from '@jianglin/contract';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import type { QuoteForm } from '@/hooks/useQuoteForm';
import { BreakdownFields } from './BreakdownFields';

const ARRIVAL_PRESETS_MINUTES = [30, 60, 120, 1440];
const WARRANTY_PRESETS_DAYS = [30, 90, 180, 365];

interface PresetFieldProps {
  control: QuoteForm['control'];
  name: 'arrivalMinutes' | 'warrantyDays';
  label: string;
  presets: readonly number[];
  formatPreset: (preset: number) => string;
}

/** An optional choice: pressing the selected preset clears it. */
function PresetField({ control, name, label, presets, formatPreset }: PresetFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <ChoiceChip
            key={preset}
            label={formatPreset(preset)}
            isSelected={field.value === preset}
            onPress={() => field.onChange(field.value === preset ? null : preset)}
          />
        ))}
      </View>
    </Field>
  );
}

export function QuoteDetailsFields({ form }: { form: QuoteForm }): ReactNode {
  const { t } = useTranslation();

  function formatArrival(minutes: number): string {
    return minutes < minutesInHour
      ? t('requests.terms.minutes', { minutes })
      : t('requests.terms.hours', { hours: minutes / minutesInHour });
  }

  return (
    <Section title={t('worker.quote.detailsTitle')}>
      <View className="gap-5">
        <PresetField
          control={form.control}
          name="arrivalMinutes"
          label={t('worker.quote.arrival')}
          presets={ARRIVAL_PRESETS_MINUTES}
          formatPreset={formatArrival}
        />
        <PresetField
          control={form.control}
          name="warrantyDays"
          label={t('worker.quote.warranty')}
          presets={WARRANTY_PRESETS_DAYS}
          formatPreset={(days) => t('worker.quote.days', { days })}
        />
        <BreakdownFields form={form} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('worker.quote.note')}
          placeholder={t('worker.quote.notePlaceholder')}
          lengthLimit={LIMITS.noteLength}
          multiline
        />
      </View>
    </Section>
  );
}
