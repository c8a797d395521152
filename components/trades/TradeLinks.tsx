import type { Trade } from '@jianglin/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { TradeRow } from './TradeRow';

interface TradeLinksProps {
  trades: readonly Trade[];
  hasGroupName?: boolean;
  onSelect: (tradeId: string) => void;
}

export function TradeLinks({ trades, hasGroupName, onSelect }: TradeLinksProps): ReactNode {
  return (
    <RowGroup>
      {trades.map(({ id }) => (
        <TradeRow
          key={id}
          tradeId={id}
          hasGroupName={hasGroupName}
          trailing={<Icon icon={ChevronRight} size={18} color="ring" />}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
