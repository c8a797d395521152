import { ERRORS } from '@jianglin/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TradePickerSheet } from '@/components/trades/TradePickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { getTradeHazard, listSymptomPhrases } from '@/data/trades/tradeContent';
import { useTrade } from '@/hooks/useCatalogue';
import type { RequestValues } from '@/lib/requestDraft';
import { usePreferences } from '@/providers/PreferencesProvider';
import { SafetyCard } from './SafetyCard';
import { SymptomPhrases } from './SymptomPhrases';

/** The trade, with the safety advice and symptom phrases that go with it. */
export function TradeSection({ publishedTradeId }: { publishedTradeId?: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<RequestValues, 'tradeId'>({ name: 'tradeId' });
  const entry = useTrade(field.value);
  const hazard = entry && getTradeHazard(entry.group.key, entry.trade.key);
  const phrases = entry ? listSymptomPhrases(entry.group.key, entry.trade.key, language) : [];
  const isUnavailable = entry?.trade.active === false && field.value !== publishedTradeId;
  const inactiveError = isUnavailable ? ERRORS.trade_unavailable[language] : undefined;

  return (
    <>
      <SelectField
        label={t('customer.post.trade')}
        isRequired
        icon={Wrench}
        value={entry?.fullName}
        placeholder={t('customer.post.chooseTrade')}
        error={fieldState.error?.message ?? inactiveError}
        onPress={() => setIsPickerOpen(true)}
      />
      {hazard && <SafetyCard hazard={hazard} />}
      {phrases.length > 0 && <SymptomPhrases phrases={phrases} />}
      <TradePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('customer.post.chooseTrade')}
        selectedIds={[field.value]}
        onChange={([tradeId]) => field.onChange(tradeId)}
      />
    </>
  );
}
