import type { Trade } from '@jianglin/contract';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { Switch } from '@/components/ui/Switch';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateTrade } from '@/hooks/useOperator';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/providers/DialogProvider';

interface TradeEditorRowProps {
  trade: Trade;
  onRename: () => void;
}

export function TradeEditorRow({ trade, onRename }: TradeEditorRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const updateTrade = useUpdateTrade();
  const name = formatName(trade);
  const descriptionLines = [
    name === trade.name ? trade.nameEn : trade.name,
    !trade.active && t('operator.catalogue.inactive'),
    trade.isCatchAll && t('operator.catalogue.catchAll'),
  ];

  function confirmDeactivation(): Promise<boolean> {
    return requestConfirmation({
      title: t('operator.catalogue.deactivation.title', { name }),
      message: t('operator.catalogue.deactivation.message'),
      confirmLabel: t('operator.catalogue.deactivation.confirm'),
      isDestructive: true,
    });
  }

  async function handleChange(isActive: boolean): Promise<void> {
    if (!isActive && !(await confirmDeactivation())) return;
    updateTrade.mutate(
      { params: { id: trade.id }, body: { active: isActive } },
      { onSuccess: playSuccessHaptic },
    );
  }

  return (
    <View className="flex-row items-center gap-1 border-t border-border py-2">
      <RowText
        title={name}
        description={descriptionLines.filter(Boolean).join('\n')}
        color={trade.active ? 'ink' : 'muted'}
      />
      <IconButton
        icon={Pencil}
        variant="plain"
        label={t('operator.catalogue.renameTrade', { name })}
        onPress={onRename}
      />
      {trade.isCatchAll ? (
        <View className="w-[50px] items-center">
          <Icon icon={Lock} size={18} color="ring" />
        </View>
      ) : (
        <Switch
          label={name}
          isOn={trade.active}
          isDisabled={!isOnline || updateTrade.isPending}
          onChange={handleChange}
        />
      )}
    </View>
  );
}
