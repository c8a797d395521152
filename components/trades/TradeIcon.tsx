import type { ReactNode } from 'react';
import { Glyph } from '@/components/ui/Glyph';
import { IconWell } from '@/components/ui/IconWell';
import { getGroupIcon, getTradeIcon } from '@/data/trades/tradeContent';
import type { TradeIconName } from '@/data/trades/types';
import { useTrade } from '@/hooks/useCatalogue';
import { colors, tones, type Tone } from '@/lib/theme';

const GLYPH_SCALE = 0.55;

interface WellProps {
  size?: number;
  tone?: Tone;
}

function GlyphWell({
  name,
  size = 40,
  tone = 'tint',
}: WellProps & { name?: TradeIconName }): ReactNode {
  return (
    <IconWell size={size} tone={tone}>
      {name && (
        <Glyph name={name} size={Math.round(size * GLYPH_SCALE)} color={colors[tones[tone].text]} />
      )}
    </IconWell>
  );
}

/** The well is empty until the catalogue has loaded. */
export function TradeIcon({ tradeId, ...wellProps }: WellProps & { tradeId: string }): ReactNode {
  const entry = useTrade(tradeId);
  return (
    <GlyphWell name={entry && getTradeIcon(entry.group.key, entry.trade.key)} {...wellProps} />
  );
}

export function GroupIcon({ groupKey, ...wellProps }: WellProps & { groupKey: string }): ReactNode {
  return <GlyphWell name={getGroupIcon(groupKey)} {...wellProps} />;
}
