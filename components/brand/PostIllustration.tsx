import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { IntroFrame } from './IllustrationFrames';
import { PottedPlant, Sparkle, type PartProps } from './IllustrationParts';

const { clay, lamp, sand, steel, water, wood } = illustrationColors;

function DrippingTap({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0-5v-43a17 17 0 0 1 34 0v3" stroke={steel} strokeWidth={9} />
      <Path d="m-5-13-11-7" stroke={colors.slate} strokeWidth={5} />
      <Path d="M-8 0v-15q0-4 4-4h8q4 0 4 4V0Z" fill={colors.slate} />
      <Rect x={27.5} y={-46} width={13} height={7} rx={2} fill={colors.slate} />
      <Path d="M34-34q7 9 7 13a7 7 0 0 1-14 0q0-4 7-13Z" fill={water} />
      <Path d="m24-4-4-4M44-4l4-4M34-4v-4" stroke={water} strokeWidth={3} />
    </G>
  );
}

function Kitchen(): ReactNode {
  return (
    <G>
      <Path d="M22 288V150a122 122 0 0 1 244 0v138Z" fill={colors.cream} />
      <Path
        d="M23 150h160M23 176h160M50 150v52M80 150v52M110 150v52M140 150v52"
        stroke={sand}
        strokeWidth={2}
      />
      <Circle cx={108} cy={90} r={27} fill={lamp} opacity={0.3} />
      <Path d="M108 35v36" stroke={colors.sageDark} strokeWidth={2} />
      <Circle cx={108} cy={90} r={7} fill={colors.star} />
      <Path d="M87 89a21 21 0 0 1 42 0Z" fill={clay} />
      <DrippingTap transform="translate(76 200)" />
      <Rect x={34} y={208} width={140} height={80} fill={wood} />
      <Path d="M98 236v50M89 248v14M107 248v14" stroke={clay} strokeWidth={2.5} />
      <Rect x={27} y={200} width={150} height={10} rx={4} fill={colors.sageDark} />
      <Path d="M58 200h80v24q0 10-10 10H68q-10 0-10-10Z" fill={colors.white} />
      <Path
        d="M96 200h34v22a4 4 0 0 1-8 0v-9a4 4 0 0 0-8 0 4 4 0 0 1-8 0q0-8-10-13Z"
        fill={water}
      />
      <Path d="M126 240q5 7 5 10a5 5 0 0 1-10 0q0-3 5-10Z" fill={water} />
      <PottedPlant transform="translate(42 200) scale(0.55)" />
      <Rect x={10} y={286} width={300} height={8} rx={4} fill={sand} />
      <Ellipse cx={122} cy={287} rx={28} ry={4.5} fill={water} />
    </G>
  );
}

function RequestPhone({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect width={120} height={212} rx={20} fill={colors.sageDark} />
      <Rect x={5} y={5} width={110} height={202} rx={15} fill={colors.white} />
      <Path d="M49 14h22" stroke={colors.sageDark} strokeWidth={6} />
      <Rect x={14} y={27} width={92} height={84} rx={9} fill={colors.sagePill} />
      <DrippingTap transform="translate(47 97) scale(0.8)" />
      <Path
        d="M22 44v-9h9M98 44v-9h-9M22 94v9h9M98 94v9h-9"
        stroke={colors.sage}
        strokeWidth={2.5}
      />
      <Path d="M18 125h46" stroke={colors.sageDark} strokeWidth={7} />
      <Path d="M17 140h86M17 152h58" stroke={colors.skeleton} strokeWidth={5} />
      <Rect x={14} y={168} width={92} height={28} rx={9} fill={colors.sage} />
      <Path d="m52 182 6 6 11-12" stroke={colors.white} strokeWidth={3.5} />
    </G>
  );
}

/** A leaking kitchen tap, photographed into a request. */
export function PostIllustration(): ReactNode {
  return (
    <IntroFrame>
      <Kitchen />
      <RequestPhone transform="translate(178 67) rotate(5)" />
      <Sparkle transform="translate(272 44) scale(1.3)" />
      <Sparkle transform="translate(296 60) scale(0.7)" />
    </IntroFrame>
  );
}
