import {
  getChinaDate,
  hasSlotEnded,
  SLOT_PARTS,
  type OptionalTimeWindow,
} from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { getFirstBookableDate } from '@/lib/calendar';
import { Calendar } from './Calendar';

const CLOCK_INTERVAL_MS = 30_000;

/** Binds `timePref`, `slotDate` and `slotPart` of the enclosing FormProvider. */
export function FormTimeWindowField({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const { formatSlotPart } = useFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const timePref = useController<OptionalTimeWindow, 'timePref'>({ name: 'timePref' });
  const slotDate = useController<OptionalTimeWindow, 'slotDate'>({
    name: 'slotDate',
    rules: { deps: 'slotPart' },
  });
  const slotPart = useController<OptionalTimeWindow, 'slotPart'>({ name: 'slotPart' });
  const isSlot = timePref.field.value === 'slot';
  const minDate = getFirstBookableDate(now);
  const date = slotDate.field.value ?? minDate;
  const slotError = isSlot ? (slotDate.fieldState.error ?? slotPart.fieldState.error) : undefined;

  function selectDate(nextDate: string): void {
    slotDate.field.onChange(nextDate);
    const part = slotPart.field.value;
    if (part && hasSlotEnded(nextDate, part, now)) slotPart.field.onChange(null);
  }

  function selectSlotMode(): void {
    selectDate(date > minDate ? date : minDate);
    timePref.field.onChange('slot');
  }

  return (
    <Field
      label={label}
      hint={isSlot ? t('location.time.chinaTime') : undefined}
      error={(timePref.fieldState.error ?? slotError)?.message}
    >
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        <View className="grow">
          <ChoiceChip
            label={t('location.time.asap')}
            isSelected={timePref.field.value === 'asap'}
            onPress={() => timePref.field.onChange('asap')}
          />
        </View>
        <View className="grow">
          <ChoiceChip
            label={t('location.time.slot')}
            isSelected={isSlot}
            onPress={selectSlotMode}
          />
        </View>
      </View>
      {isSlot && (
        <>
          <Calendar
            value={slotDate.field.value}
            onChange={selectDate}
            today={getChinaDate(now)}
            minDate={minDate}
          />
          <View role="radiogroup" aria-label={t('location.time.slots')} className="gap-2">
            {SLOT_PARTS.map((part) => (
              <ChoiceChip
                key={part}
                label={formatSlotPart(part)}
                isSelected={part === slotPart.field.value}
                isDisabled={hasSlotEnded(date, part, now)}
                onPress={() => slotPart.field.onChange(part)}
              />
            ))}
          </View>
        </>
      )}
    </Field>
  );
}
