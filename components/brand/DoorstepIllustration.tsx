import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { IntroFrame } from './IllustrationFrames';
import { PottedPlant, StarRow, VerifiedShield, WorkerHead } from './IllustrationParts';
import type { PartProps } from './IllustrationParts';
import { MARK_PATH } from './markGeometry';

const { clay, hair, lamp, sand, skin, steel, wood } = illustrationColors;

function Doorway(): ReactNode {
  return (
    <G>
      <Path d="M160 288V164a72 72 0 0 1 144 0v124Z" fill={colors.sagePill} />
      <Rect x={30} y={84} width={176} height={204} fill={colors.cream} />
      <Path d="M30 84h176v16H30ZM30 258h176v30H30Z" fill={sand} />
      <Path
        d="M56 48h124q16 24 48 22-4 20-26 20H34Q12 90 8 70q32 2 48-22Z"
        fill={colors.sageDark}
      />
      <Path
        d="M68 57q-6 16-18 26M88 57q-3 16-10 26M108 57l-3 26M128 57l3 26M148 57q3 16 10 26M168 57q6 16 18 26"
        stroke={colors.sage}
        strokeWidth={3}
      />
      <Path d="M48 40q3 7 12 7h116q9 0 12-7" stroke={colors.sageDark} strokeWidth={7} />
      <Rect x={74} y={118} width={100} height={164} rx={5} fill={wood} />
      <Rect x={81} y={125} width={86} height={157} rx={2} fill={clay} />
      <Path
        d="M124 126v154M90 136h25v48H90ZM133 136h25v48h-25ZM90 224h25v44H90ZM133 224h25v44h-25Z"
        stroke={hair}
        strokeOpacity={0.22}
        strokeWidth={2}
      />
      <Circle cx={114} cy={204} r={5} stroke={lamp} strokeWidth={2.5} />
      <Circle cx={134} cy={204} r={5} stroke={lamp} strokeWidth={2.5} />
      <Rect x={66} y={278} width={116} height={12} rx={3} fill={steel} />
      <Rect x={10} y={286} width={300} height={8} rx={4} fill={colors.cream} />
    </G>
  );
}

function Lantern({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0-40v26" stroke={colors.sageDark} strokeWidth={2} />
      <Path d="M0 14v14" stroke={clay} strokeWidth={3} />
      <Rect x={-6} y={-16} width={12} height={32} rx={2} fill={colors.gold} />
      <Ellipse rx={15} ry={13} fill={clay} />
      <Ellipse rx={7} ry={12.5} stroke={lamp} strokeOpacity={0.7} strokeWidth={1.2} />
    </G>
  );
}

function WavingWorker({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-24-74h48L22-8H4L0-50-4-8h-18Z" fill={colors.sage} />
      <Path d="M-22-11h18V0h-27q0-9 9-11ZM22-11H4V0h27q0-9-9-11Z" fill={hair} />
      <Path d="m-31-104-6 38M34-112l15-7 5-24" stroke={skin} strokeWidth={11} />
      <Ellipse cx={55} cy={-148} rx={7.5} ry={9} fill={skin} />
      <Path d="m50-145-6-4" stroke={skin} strokeWidth={5} />
      <Path d="M-20-121q-9 4-12 20M20-121l15 8" stroke={colors.sageBright} strokeWidth={16} />
      <Rect x={-24} y={-130} width={48} height={60} rx={9} fill={colors.sageBright} />
      <Path d="M-16-112h32q0 22 8 26v16h-48v-16q8-4 8-26Z" fill={colors.sage} />
      <Path d="M-13-110v-18M13-110v-18" stroke={colors.sage} strokeWidth={5} />
      <Path d={MARK_PATH} transform="translate(-11 -109) scale(0.22)" fill={colors.cream} />
      <Rect x={-25} y={-80} width={50} height={7} rx={2} fill={colors.sageDark} />
      <Path d="M17-72v-14" stroke={steel} strokeWidth={4} />
      <Rect x={9} y={-77} width={18} height={20} rx={4} fill={wood} />
      <Path d="M-47-54v-9h20v9" stroke={hair} strokeWidth={3.5} />
      <Circle cx={-37} cy={-65} r={6.5} fill={skin} />
      <Rect x={-63} y={-55} width={52} height={32} rx={6} fill={colors.star} />
      <Path d="M-62-43h50" stroke={colors.gold} strokeWidth={2} />
      <Rect x={-41} y={-47} width={8} height={10} rx={2} fill={hair} />
      <WorkerHead transform="translate(0 -152)" />
    </G>
  );
}

/** A verified, well-rated worker arriving at a front door. */
export function DoorstepIllustration(): ReactNode {
  return (
    <IntroFrame>
      <Doorway />
      <Lantern transform="translate(52 130)" />
      <PottedPlant transform="translate(42 286) scale(0.95)" />
      <WavingWorker transform="translate(236 287) scale(0.96)" />
      <Path
        d="M234 22h62q14 0 14 14t-14 14h-30l-8 9-2-9h-22q-14 0-14-14t14-14Z"
        fill={colors.white}
      />
      <StarRow transform="translate(236 36) scale(1.2)" />
      <VerifiedShield transform="translate(284 98) scale(0.9)" />
    </IntroFrame>
  );
}
