import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { IntroFrame } from './IllustrationFrames';
import { HomePin, Sparkle, StarRow, VerifiedShield, WorkerPortrait } from './IllustrationParts';
import type { PartProps } from './IllustrationParts';

const { clay, sand, water } = illustrationColors;

function NeighborhoodMap(): ReactNode {
  return (
    <G>
      <Circle cx={160} cy={162} r={130} fill={colors.cream} />
      <Path
        d="M38 200c40-8 44 30 72 40s24 34 30 48"
        stroke={water}
        strokeOpacity={0.55}
        strokeWidth={11}
      />
      <G transform="rotate(-12 160 162)">
        <Path
          d="M38 122h244M40 206h240M116 42v240M206 42v240M116 76h90"
          stroke={colors.white}
          strokeWidth={8}
        />
        <Rect x={52} y={134} width={52} height={26} rx={7} fill={sand} />
        <Rect x={218} y={134} width={54} height={60} rx={9} fill={colors.sageLight} />
        <Rect x={128} y={86} width={66} height={26} rx={7} fill={sand} />
        <Rect x={166} y={46} width={30} height={20} rx={6} fill={colors.sageLight} />
        <Rect x={218} y={80} width={28} height={30} rx={7} fill={sand} />
        <Rect x={128} y={218} width={66} height={40} rx={8} fill={sand} />
      </G>
      <Circle cx={160} cy={162} r={130} stroke={colors.white} strokeWidth={7} />
      <Ellipse cx={112} cy={192} rx={42} ry={16} fill={colors.sageBright} opacity={0.25} />
      <Ellipse cx={112} cy={192} rx={22} ry={8} fill={colors.sageBright} opacity={0.5} />
      <Path
        d="M76 150q-22-14-22-44M146 168q14 4 28-6M160 194q26 4 30 24"
        stroke={colors.sage}
        strokeWidth={3}
        strokeDasharray="0.1 7"
      />
    </G>
  );
}

interface QuoteCardProps extends PartProps {
  helmetColor?: string;
  isChosen?: boolean;
}

function QuoteCard({ transform, helmetColor, isChosen = false }: QuoteCardProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect y={4} width={172} height={60} rx={14} fill={colors.sageDark} opacity={0.14} />
      <Rect
        width={172}
        height={60}
        rx={14}
        fill={colors.white}
        stroke={isChosen ? colors.sage : colors.sageBorder}
        strokeWidth={isChosen ? 2.5 : 1}
      />
      <WorkerPortrait transform="translate(31 30) scale(0.5)" helmetColor={helmetColor} />
      <VerifiedShield transform="translate(48 45) scale(0.34)" />
      <Path d="M66 22h38" stroke={colors.sageDark} strokeWidth={7} />
      <StarRow transform="translate(67 39) scale(0.95)" />
      <Rect
        x={128}
        y={14}
        width={32}
        height={32}
        rx={10}
        fill={isChosen ? colors.sage : colors.sagePill}
      />
      <Path
        d="m138 22 6 8 6-8M144 30v9M139 30h10M139 34.5h10"
        stroke={isChosen ? colors.white : colors.sage}
        strokeWidth={2}
      />
    </G>
  );
}

/** Three verified workers quoting for a home on the map. */
export function QuotesIllustration(): ReactNode {
  return (
    <IntroFrame>
      <NeighborhoodMap />
      <HomePin transform="translate(112 192) scale(1.05)" />
      <QuoteCard transform="translate(12 50) rotate(-4) scale(0.86)" helmetColor={clay} />
      <QuoteCard transform="translate(166 102) rotate(4) scale(0.84)" helmetColor={water} />
      <QuoteCard transform="translate(98 232) scale(1.14)" isChosen />
      <Sparkle transform="translate(278 54) scale(1.3)" />
    </IntroFrame>
  );
}
