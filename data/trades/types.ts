import type { LocalizedText } from '@jianglin/contract';
import type { GlyphName } from '@/lib/glyphMap';

export type TradeIconName = GlyphName;

/** Selects the safety card that is shown with a request. */
export type Hazard = 'leak' | 'electric' | 'gas';

export interface TradeContent {
  icon: TradeIconName;
  hazard: Hazard | null;
  /** Comma-separated search terms, most typical first: the order breaks ties between trades. */
  keywords: LocalizedText;
  /** Phrases to tap into a request's description. Each is a valid description on its own. */
  symptoms: LocalizedText[];
}

/** A trade inherits its group's icon, hazard and symptoms unless it has its own. */
export interface GroupContent extends TradeContent {
  trades: Record<string, Partial<TradeContent>>;
}
