import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { useTrade } from '@/hooks/useCatalogue';
import { TradeIcon } from './TradeIcon';

interface TradeRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'disabled'
> {
  tradeId: string;
  hasGroupName?: boolean;
  trailing: ReactNode;
  onPress: () => void;
}

export function TradeRow({
  tradeId,
  hasGroupName = false,
  trailing,
  onPress,
  ...touchableProps
}: TradeRowProps): ReactNode {
  const entry = useTrade(tradeId);
  if (!entry) return null;
  return (
    <Touchable
      aria-label={`${entry.name}, ${entry.groupName}`}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 px-3.5 py-2.5',
        touchableProps.disabled && 'opacity-40',
      )}
      {...touchableProps}
    >
      <TradeIcon tradeId={tradeId} />
      <RowText title={entry.name} description={hasGroupName ? entry.groupName : undefined} />
      {trailing}
    </Touchable>
  );
}
