import type { JobResponse } from '@jianglin/contract';
import { minutesInHour } from 'date-fns/constants';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { BREAKDOWN_FIELDS } from '@/hooks/useQuoteForm';

interface QuoteTermsProps {
  response: JobResponse;
  header?: ReactNode;
}

/** The optional parts of a quote, without its total. Renders nothing for a price alone. */
export function QuoteTerms({ response, header }: QuoteTermsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { arrivalMinutes, warrantyDays, note } = response;
  const breakdown = BREAKDOWN_FIELDS.flatMap((field) => {
    const amountCny = response[field];
    return amountCny === null ? [] : { field, amountCny };
  });

  function formatArrival(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    const parts = [
      hours > 0 && t('requests.terms.hours', { hours }),
      minutes > 0 && t('requests.terms.minutes', { minutes }),
    ];
    return t('requests.terms.arrival', { duration: parts.filter(Boolean).join(' ') });
  }

  function formatWarranty(count: number): string {
    return count === 0 ? t('requests.terms.noWarranty') : t('requests.terms.warranty', { count });
  }

  if (breakdown.length === 0 && arrivalMinutes === null && warrantyDays === null && !note) {
    return null;
  }
  return (
    <View className="gap-2">
      {header}
      {breakdown.length > 0 && (
        <View className="gap-1 rounded-lg bg-fillFaint px-3 py-2">
          {breakdown.map(({ field, amountCny }) => (
            <View key={field} accessible className="flex-row justify-between gap-3">
              <Text color="slate">{t(`requests.terms.${field}`)}</Text>
              <Text weight="medium">{formatMoney(amountCny)}</Text>
            </View>
          ))}
        </View>
      )}
      {arrivalMinutes !== null && <InfoRow icon={Timer} text={formatArrival(arrivalMinutes)} />}
      {warrantyDays !== null && <InfoRow icon={ShieldCheck} text={formatWarranty(warrantyDays)} />}
      {note ? <InfoRow icon={MessageSquareText} text={note} /> : null}
    </View>
  );
}
