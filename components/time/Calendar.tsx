import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { formatMonth, getMonthOfDate, listMonthWeeks, shiftMonth } from '@/lib/calendar';

/** Dates are YYYY-MM-DD. */
interface CalendarProps {
  value: string | null;
  onChange: (date: string) => void;
  today: string;
  minDate: string;
}

export function Calendar({ value, onChange, today, minDate }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [month, setMonth] = useState(getMonthOfDate(value && value > minDate ? value : minDate));
  const monthName = formatMonth(month, t('location.time.monthPattern'));

  function renderDay(date: string): ReactNode {
    const isSelected = date === value;
    const isDisabled = date < minDate;
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        // Seven large-text targets are wider than a small phone.
        style={{ minWidth: 0 }}
        className={clsx('items-center justify-center', isDisabled && 'opacity-40')}
      >
        <View
          className={clsx(
            'min-h-10 min-w-10 items-center justify-center rounded-full border',
            date === today && !isSelected ? 'border-ring' : 'border-transparent',
            isSelected ? 'bg-sage' : 'bg-white',
          )}
        >
          <Text weight="medium" color={isSelected ? 'white' : 'ink'}>
            {Number(date.slice(-2))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View className="gap-2 rounded-2xl border border-border p-2">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t('location.time.previousMonth')}
          isDisabled={month <= getMonthOfDate(minDate)}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="subheading" aria-live="polite" className="flex-1 text-center">
          {monthName}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('location.time.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {t('location.time.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="medium"
            color="muted"
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthName}>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((date, weekdayIndex) => (
              <View key={weekdayIndex} className="flex-1">
                {date ? renderDay(date) : null}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
