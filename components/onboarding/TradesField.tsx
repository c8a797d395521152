import { LIMITS } from '@jianglin/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TradePickerSheet } from '@/components/trades/TradePickerSheet';
import { Icon } from '@/components/ui/Icon';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTrade } from '@/hooks/useCatalogue';
import type { ProfileValues } from '@/lib/workerProfileForm';

function ChosenTrade({ tradeId, onRemove }: { tradeId: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const name = useTrade(tradeId)?.fullName;
  if (!name) return null;
  return (
    <Touchable
      aria-label={t('worker.onboarding.removeTrade', { name })}
      onPress={onRemove}
      className="max-w-full flex-row items-center gap-2 rounded-xl bg-sageTint px-3 py-2"
    >
      <Text variant="label" color="sageDark" className="shrink">
        {name}
      </Text>
      <Icon icon={X} size={16} color="sage" />
    </Touchable>
  );
}

export function TradesField(): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController<ProfileValues, 'tradeIds'>({ name: 'tradeIds' });
  const { value: tradeIds, onChange } = field;
  const tradeCount = tradeIds.length;
  return (
    <View className="gap-2">
      <SelectField
        label={t('worker.onboarding.trades')}
        icon={Wrench}
        value={tradeCount > 0 ? t('worker.onboarding.tradesChosen', { tradeCount }) : undefined}
        placeholder={t('worker.onboarding.tradesPlaceholder', { max: LIMITS.workerTradeCount.max })}
        error={fieldState.error?.message}
        isRequired
        onPress={() => setIsPicking(true)}
      />
      {tradeCount > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tradeIds.map((tradeId) => (
            <ChosenTrade
              key={tradeId}
              tradeId={tradeId}
              onRemove={() => onChange(tradeIds.filter((otherId) => otherId !== tradeId))}
            />
          ))}
        </View>
      )}
      <TradePickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('worker.onboarding.trades')}
        selectedIds={tradeIds}
        onChange={onChange}
        maxCount={LIMITS.workerTradeCount.max}
      />
    </View>
  );
}
