import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { SpotFrame } from './IllustrationFrames';
import { Sparkle, WorkerPortrait } from './IllustrationParts';

/** An identity card and a clock: verification is pending. */
export function VerificationIllustration(): ReactNode {
  return (
    <SpotFrame>
      <G transform="rotate(-5 78 68)">
        <Rect
          x={20}
          y={32}
          width={116}
          height={72}
          rx={11}
          fill={colors.white}
          stroke={colors.sageLight}
          strokeWidth={2}
        />
        <WorkerPortrait transform="translate(52 68) scale(0.52)" />
        <Path d="M86 54h24" stroke={colors.sage} strokeWidth={6} />
        <Path d="M86 68h38M86 80h20" stroke={colors.sageSoft} strokeWidth={5} />
      </G>
      <Circle
        cx={122}
        cy={101}
        r={20}
        fill={illustrationColors.lamp}
        stroke={colors.white}
        strokeWidth={4}
      />
      <Path d="M122 91v11l7 4" stroke={colors.sageDark} strokeWidth={3.5} />
      <Sparkle transform="translate(30 22) scale(0.8)" />
    </SpotFrame>
  );
}
