import { Easing } from 'react-native-reanimated';

/** Reanimated skips animations by default while the system's reduced-motion setting is on. */
export const standardTiming = { duration: 240, easing: Easing.out(Easing.cubic) };

export const STAGGER_DELAY_MS = 50;

/** A response faster than this delay never shows a skeleton. */
export const SKELETON_DELAY_MS = 220;

export const skeletonSweepTiming = { duration: 2100, easing: Easing.linear };
