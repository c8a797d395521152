import type { Trade, TradeGroup } from '@jianglin/contract';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupIcon } from '@/components/trades/TradeIcon';
import { Accordion } from '@/components/ui/Accordion';
import { Button } from '@/components/ui/Button';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/providers/PreferencesProvider';
import { TradeEditorRow } from './TradeEditorRow';
import type { TradeEditTarget } from './TradeSheet';

/** The order ignores `active`, so that a row stays in place when its switch changes. */
function sortTrades(group: TradeGroup, sortKey: 'pinyin' | 'nameEn'): Trade[] {
  return [...group.trades, ...group.inactiveTrades].sort(
    (first, second) =>
      Number(first.isCatchAll) - Number(second.isCatchAll) ||
      first[sortKey].localeCompare(second[sortKey]),
  );
}

interface GroupEditorProps {
  group: TradeGroup;
  onEdit: (target: TradeEditTarget) => void;
}

export const GroupEditor = memo(function GroupEditor({
  group,
  onEdit,
}: GroupEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { language } = usePreferences();
  const inactiveCount = group.inactiveTrades.length;
  const descriptionParts = [
    t('operator.catalogue.activeCount', { tradeCount: group.trades.length }),
    inactiveCount > 0 && t('operator.catalogue.inactiveCount', { tradeCount: inactiveCount }),
  ];
  return (
    <Accordion
      title={formatName(group)}
      description={descriptionParts.filter(Boolean).join(' · ')}
      leading={<GroupIcon groupKey={group.key} />}
    >
      <View>
        {sortTrades(group, language === 'en' ? 'nameEn' : 'pinyin').map((trade) => (
          <TradeEditorRow key={trade.id} trade={trade} onRename={() => onEdit({ group, trade })} />
        ))}
      </View>
      <Button
        label={t('operator.catalogue.add')}
        icon={Plus}
        variant="secondary"
        size="small"
        onPress={() => onEdit({ group })}
      />
    </Accordion>
  );
});
