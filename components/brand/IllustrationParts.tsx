import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '@/lib/theme';
import { MARK_PATH } from './markGeometry';

/** Each part is drawn around the origin and positioned by `transform`. */
export interface PartProps {
  transform: string;
}

interface WorkerProps extends PartProps {
  helmetColor?: string;
}

export function WorkerHead({ transform, helmetColor = colors.star }: WorkerProps): ReactNode {
  const { skin, skinShade, hair } = illustrationColors;
  return (
    <G transform={transform}>
      <Rect x={-7} y={14} width={14} height={17} rx={7} fill={skinShade} />
      <Circle cx={-19} cy={4} r={4.5} fill={skinShade} />
      <Circle cx={19} cy={4} r={4.5} fill={skinShade} />
      <Rect x={-18} y={-16} width={36} height={39} rx={17} fill={skin} />
      <Path d="M-19-8h6l-2 10h-4ZM19-8h-6l2 10h4Z" fill={hair} />
      <Circle cx={-7} cy={3} r={1.9} fill={hair} />
      <Circle cx={7} cy={3} r={1.9} fill={hair} />
      <Path d="M-6 11.5q6 6 12 0" stroke={hair} strokeWidth={1.8} />
      <Path d="M-21-9a21 21 0 0 1 42 0Z" fill={helmetColor} />
      <Rect x={-25} y={-11} width={50} height={6} rx={3} fill={helmetColor} />
      <Rect x={-4.5} y={-33} width={9} height={16} rx={3} fill={helmetColor} />
      <Path d="M-5-28v11M5-28v11M-20-11h40" stroke={hair} strokeOpacity={0.18} strokeWidth={1.5} />
    </G>
  );
}

/** A worker's head and shoulders in a disc of radius 44. */
export function WorkerPortrait({ transform, helmetColor }: WorkerProps): ReactNode {
  return (
    <G transform={transform}>
      <Circle r={44} fill={colors.sageLight} />
      <Path d="M-29 33q6-12 20-13h18q14 1 20 13a44 44 0 0 1-58 0Z" fill={colors.sage} />
      <WorkerHead transform="translate(0 -3)" helmetColor={helmetColor} />
    </G>
  );
}

export function VerifiedShield({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform} stroke={colors.white}>
      <Path
        d="M0-23q9 7 20 7V1Q20 16 0 24-20 16-20 1v-17q11 0 20-7Z"
        fill={colors.sage}
        strokeWidth={3}
      />
      <Path d="m-8 1 6 6L9-5" strokeWidth={4} />
    </G>
  );
}

export function HomePin({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C-9-10-28-24-28-44a28 28 0 0 1 56 0C28-24 9-10 0 0Z"
        fill={colors.sage}
        stroke={colors.white}
        strokeWidth={3}
      />
      <Path d={MARK_PATH} transform="translate(-22 -67) scale(0.44)" fill={colors.cream} />
    </G>
  );
}

export function PottedPlant({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0-22C-13-38-10-58 1-70 12-56 12-38 0-22Z" fill={colors.sage} />
      <Path
        d="M-1-22C-17-25-26-38-25-53-10-49-1-38-1-22ZM1-22C2-36 11-45 25-47 25-33 16-24 1-22Z"
        fill={colors.sageBright}
      />
      <Path d="M-14-20h28L11-3q-.5 3-4 3H-7q-3.5 0-4-3Z" fill={illustrationColors.clay} />
      <Rect x={-16} y={-25} width={32} height={8} rx={3} fill={illustrationColors.clay} />
    </G>
  );
}

export function StarRow({ transform }: PartProps): ReactNode {
  return (
    <G transform={transform} fill={colors.amber} stroke={colors.amber}>
      {[0, 12, 24, 36, 48].map((offsetX) => (
        <Path
          key={offsetX}
          d={`M${offsetX}-4.5l1.4 3 3.1.4-2.3 2.2.6 3.1-2.8-1.5-2.8 1.5.6-3.1-2.3-2.2 3.1-.4Z`}
        />
      ))}
    </G>
  );
}

export function Sparkle({ transform }: PartProps): ReactNode {
  return (
    <Path transform={transform} d="M0-8Q1-1 8 0 1 1 0 8-1 1-8 0-1-1 0-8Z" fill={colors.gold} />
  );
}
