import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { SpotFrame } from './IllustrationFrames';
import { HomePin } from './IllustrationParts';

export function EmptyNearbyIllustration(): ReactNode {
  return (
    <SpotFrame>
      <Circle cx={122} cy={32} r={9} fill={illustrationColors.lamp} />
      <Path
        d="M26 96V54q0-3 3-3h18q3 0 3 3v18h14v24ZM98 96V74h12V62q0-3 3-3h18q3 0 3 3v34Z"
        fill={colors.sageLight}
      />
      <Path d="M34 61h8M34 70h8M34 79h8M118 69h8M118 78h8" stroke={colors.white} strokeWidth={3} />
      <Ellipse
        cx={80}
        cy={103}
        rx={68}
        ry={20}
        fill={colors.white}
        stroke={colors.sageBright}
        strokeWidth={2}
        strokeDasharray="4 6"
      />
      <Ellipse cx={80} cy={103} rx={42} ry={12} fill={colors.sagePill} />
      <Ellipse cx={80} cy={103} rx={18} ry={5} fill={colors.sageLight} />
      <HomePin transform="translate(80 103) scale(1.02)" />
    </SpotFrame>
  );
}
