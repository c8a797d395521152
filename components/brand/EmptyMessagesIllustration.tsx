import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '@/lib/theme';
import { SpotFrame } from './IllustrationFrames';
import { Sparkle, WorkerPortrait } from './IllustrationParts';

export function EmptyMessagesIllustration(): ReactNode {
  return (
    <SpotFrame>
      <WorkerPortrait transform="translate(36 52) scale(0.52)" />
      <Path
        d="M79 26h46q14 0 14 14v12q0 14-14 14H68q-3 0-3-3V40q0-14 14-14Z"
        fill={colors.white}
        stroke={colors.sageLight}
        strokeWidth={2}
      />
      <Path d="M80 40h44M80 52h26" stroke={colors.sageSoft} strokeWidth={5} />
      <Path d="M68 79h42q14 0 14 14v19q0 3-3 3H68q-14 0-14-14v-8q0-14 14-14Z" fill={colors.sage} />
      <Path d="M75 97h.1M89 97h.1M103 97h.1" stroke={colors.white} strokeWidth={7} />
      <Sparkle transform="translate(36 98) scale(0.8)" />
    </SpotFrame>
  );
}
