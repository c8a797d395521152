import type { NotificationSettings } from '@jianglin/contract';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';

type QuietHours = NonNullable<NotificationSettings['quietHours']>;

const HOURS_PER_DAY = 24;
const DEFAULT_QUIET_HOURS: QuietHours = { startHour: 22, endHour: 7 };
const BOUNDARIES = ['startHour', 'endHour'] as const;

interface QuietHoursCardProps {
  value: QuietHours | null;
  isDisabled: boolean;
  onChange: (quietHours: QuietHours | null) => void;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Wraps at midnight, and steps over the other boundary because the two must differ. */
function moveBoundary(hours: QuietHours, boundary: keyof QuietHours, step: number): QuietHours {
  const nextHours = {
    ...hours,
    [boundary]: (hours[boundary] + step + HOURS_PER_DAY) % HOURS_PER_DAY,
  };
  return nextHours.startHour === nextHours.endHour
    ? moveBoundary(nextHours, boundary, step)
    : nextHours;
}

export function QuietHoursCard({ value, isDisabled, onChange }: QuietHoursCardProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications.settings.quietHours' });
  return (
    <RowGroup>
      <SwitchRow
        icon={Moon}
        label={t('title')}
        description={t('description')}
        isOn={value !== null}
        isDisabled={isDisabled}
        onChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : null)}
      />
      {value && (
        <View className="gap-3 p-3.5">
          {!isDisabled &&
            BOUNDARIES.map((boundary) => (
              <View key={boundary} className="flex-row items-center gap-3">
                <Text variant="label" className="flex-1">
                  {t(boundary)}
                </Text>
                <View className="w-3/4">
                  <Stepper
                    label={t(boundary)}
                    value={value[boundary]}
                    valueText={formatHour(value[boundary])}
                    min={-Infinity}
                    max={Infinity}
                    onChange={(hour) =>
                      onChange(moveBoundary(value, boundary, hour - value[boundary]))
                    }
                  />
                </View>
              </View>
            ))}
          <Text variant="caption" color="muted">
            {t(value.startHour < value.endHour ? 'sameDay' : 'overnight', {
              start: formatHour(value.startHour),
              end: formatHour(value.endHour),
            })}
          </Text>
        </View>
      )}
    </RowGroup>
  );
}
