import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { SpotFrame } from './IllustrationFrames';
import { PottedPlant, Sparkle } from './IllustrationParts';

export function EmptyOrdersIllustration(): ReactNode {
  return (
    <SpotFrame>
      <Rect x={46} y={24} width={70} height={94} rx={9} fill={illustrationColors.wood} />
      <Rect x={52} y={32} width={58} height={80} rx={5} fill={colors.white} />
      <Rect x={66} y={19} width={30} height={16} rx={5} fill={colors.sage} />
      <Path
        d="M60 49h8v8h-8ZM60 68h8v8h-8ZM60 87h8v8h-8Z"
        stroke={colors.sageBright}
        strokeWidth={2}
      />
      <Path d="M77 53h24M77 72h20M77 91h14" stroke={colors.sageSoft} strokeWidth={5} />
      <G transform="translate(124 76) rotate(24)">
        <Path
          d="M-4.5 22V11A12 12 0 0 1-5-11v9l5 3 5-3v-9a12 12 0 0 1-.5 22v11Z"
          fill={illustrationColors.steel}
        />
        <Rect x={-6} y={18} width={12} height={28} rx={5} fill={colors.sage} />
      </G>
      <PottedPlant transform="translate(32 118) scale(0.62)" />
      <Path d="M16 119h128" stroke={colors.sageLight} strokeWidth={3} />
      <Sparkle transform="translate(132 34) scale(0.8)" />
    </SpotFrame>
  );
}
