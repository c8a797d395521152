import type { Catalogue, TradeGroup } from '@jianglin/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/common/QueryView';
import { Accordion } from '@/components/ui/Accordion';
import { Button } from '@/components/ui/Button';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { useCatalogue, useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { searchTrades } from '@/lib/search/tradeSearch';
import { GroupIcon } from './TradeIcon';
import { TradeRow } from './TradeRow';

interface TradeOptionsProps {
  catalogue: Catalogue;
  selectedIds: readonly string[];
  maxCount: number;
  onToggle: (tradeId: string) => void;
}

function TradeOptions({
  catalogue,
  selectedIds,
  maxCount,
  onToggle,
}: TradeOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => (query.trim() ? searchTrades(catalogue, query) : null),
    [catalogue, query],
  );
  const isMultiple = maxCount > 1;
  // A changed trade is usually in the same group, so that group is listed first.
  const [initialTradeId] = useState(isMultiple ? undefined : selectedIds[0]);
  const initialGroup = useTrade(initialTradeId)?.group;
  const otherGroups = catalogue.groups.filter(({ id }) => id !== initialGroup?.id);

  function renderTrade(tradeId: string): ReactElement {
    const isSelected = selectedIds.includes(tradeId);
    return (
      <TradeRow
        key={tradeId}
        tradeId={tradeId}
        hasGroupName={results !== null}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        disabled={isMultiple && !isSelected && selectedIds.length >= maxCount}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'sage' : 'ring'}
          />
        }
        onPress={() => onToggle(tradeId)}
      />
    );
  }

  function renderGroup(group: TradeGroup): ReactElement {
    const selectedCount = group.trades.filter(({ id }) => selectedIds.includes(id)).length;
    return (
      <Accordion
        title={formatName(group)}
        description={
          isMultiple && selectedCount > 0
            ? t('trades.selectedCount', { selectedCount })
            : t('trades.serviceCount', { count: group.trades.length })
        }
        leading={<GroupIcon groupKey={group.key} tone="sage" />}
        isInitiallyOpen={selectedCount > 0}
      >
        {group.trades.map(({ id }) => renderTrade(id))}
      </Accordion>
    );
  }

  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <SearchField label={t('trades.search')} value={query} onChangeText={setQuery} />
        {results?.hasMatch === false && <Text color="slate">{t('trades.noMatch')}</Text>}
      </View>
      {results ? (
        <SheetList
          key={query}
          data={results.items}
          keyExtractor={({ trade }) => trade.id}
          renderItem={({ item }) => renderTrade(item.trade.id)}
        />
      ) : (
        <SheetList
          data={initialGroup ? [initialGroup, ...otherGroups] : otherGroups}
          keyExtractor={(group) => group.id}
          renderItem={({ item }) => renderGroup(item)}
          ItemSeparatorComponent={Divider}
        />
      )}
    </>
  );
}

interface TradePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  selectedIds: readonly string[];
  onChange: (tradeIds: string[]) => void;
  /** With the default of 1, a choice closes the sheet. */
  maxCount?: number;
}

export function TradePickerSheet({
  selectedIds,
  onChange,
  maxCount = 1,
  ...sheetProps
}: TradePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogue();

  function handleToggle(tradeId: string): void {
    if (maxCount === 1) {
      onChange([tradeId]);
      sheetProps.onClose();
    } else if (selectedIds.includes(tradeId)) {
      onChange(selectedIds.filter((id) => id !== tradeId));
    } else {
      onChange([...selectedIds, tradeId]);
    }
  }

  const doneLabel = t('trades.doneWithCount', { selectedCount: selectedIds.length, maxCount });
  return (
    <Sheet
      {...sheetProps}
      size="tall"
      footer={maxCount > 1 && <Button label={doneLabel} onPress={sheetProps.onClose} />}
    >
      <QueryView
        query={catalogueQuery}
        skeleton={
          <View className="px-4">
            <CardListSkeleton />
          </View>
        }
      >
        {(catalogue) => (
          <TradeOptions
            catalogue={catalogue}
            selectedIds={selectedIds}
            maxCount={maxCount}
            onToggle={handleToggle}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
