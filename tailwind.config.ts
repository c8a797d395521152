import path from 'node:path';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, FONT_FAMILY, LANE_WIDTH } from './lib/theme';

export default {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [nativewindPreset],
  // The app is light only, so the system's colour scheme must not select styles.
  darkMode: 'class',
  theme: {
    colors,
    extend: {
      // On phones NativeWind's preset extends `sans` too, and would override `theme.fontFamily`.
      fontFamily: { sans: [FONT_FAMILY, 'sans-serif'] },
      maxWidth: { lane: `${LANE_WIDTH}px` },
    },
  },
} satisfies Config;
