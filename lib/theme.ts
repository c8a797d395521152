/** Design tokens. Each colour is also a Tailwind colour of the same name, as in `bg-sageTint`. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  ink: '#000000',
  slate: '#4B5563',
  muted: '#666666',
  ring: '#767676',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  fill: '#F3F4F6',
  fillFaint: '#F9FAFB',
  skeleton: '#D8DEE3',
  panel: '#111827',
  surround: '#242420',
  scrim: 'rgba(0, 0, 0, 0.45)',

  sage: '#4F6739',
  sageDark: '#2A3B1F',
  sageNight: '#172000',
  sageBright: '#8AB050',
  sageLight: '#C5D6AE',
  sageSoft: '#E6EAE3',
  sageBorder: '#E8EBE5',
  sagePill: '#E9EEE0',
  sageTint: '#F2F8EA',
  sageWash: '#F8FAF7',
  onSage: 'rgba(255, 255, 255, 0.9)',
  cream: '#F5F0E8',

  success: '#166534',
  successBorder: '#BBF7D0',
  error: '#DC2626',
  errorText: '#991B1B',
  errorFill: '#FEE2E2',
  errorBorder: '#FECACA',
  destructive: '#B42318',
  warningText: '#92400E',
  warningFill: '#FEF3C7',
  warningBorder: '#FDE68A',
  infoText: '#1D4ED8',
  infoFill: '#DBEAFE',
  infoBorder: '#BFDBFE',
  pendingFill: '#FFF4E0',
  quotedFill: '#E7F0FE',
  activeText: '#2750B8',
  activeFill: '#E4ECFF',
  attentionText: '#B45309',
  attentionFill: '#FEF1DD',
  amber: '#F59E0B',
  gold: '#C9A227',
  star: '#FACC15',
  starOutline: '#A16207',
} as const;

export type ColorName = keyof typeof colors;

/** Colours that appear only in illustrations. */
export const illustrationColors = {
  skin: '#F2C9A0',
  skinShade: '#E0AB7D',
  hair: '#26221C',
  clay: '#C8693F',
  wood: '#D9B382',
  sand: '#E6DCC9',
  water: '#7DB9DE',
  steel: '#AEB8BD',
  lamp: '#FFD873',
} as const;

export const tones = {
  pending: { fill: 'pendingFill', text: 'warningText' },
  quoted: { fill: 'quotedFill', text: 'infoText' },
  active: { fill: 'activeFill', text: 'activeText' },
  attention: { fill: 'attentionFill', text: 'attentionText' },
  success: { fill: 'sageSoft', text: 'sageDark' },
  error: { fill: 'errorFill', text: 'errorText' },
  neutral: { fill: 'fill', text: 'slate' },
  warning: { fill: 'warningFill', text: 'warningText' },
  info: { fill: 'infoFill', text: 'infoText' },
  tint: { fill: 'sageTint', text: 'sage' },
  sage: { fill: 'sage', text: 'white' },
  white: { fill: 'white', text: 'sage' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

export const FONT_FAMILY = 'Poppins';

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type FontWeight = keyof typeof fontWeights;

/** Font sizes in points; `largeSize` applies in large-text mode. */
export const typeScale = {
  display: { size: 32, largeSize: 34, lineHeightRatio: 1.3, weight: 'bold' },
  headline: { size: 24, largeSize: 28, lineHeightRatio: 1.35, weight: 'bold' },
  title: { size: 20, largeSize: 24, lineHeightRatio: 1.4, weight: 'bold' },
  heading: { size: 18, largeSize: 22, lineHeightRatio: 1.4, weight: 'bold' },
  subheading: { size: 16, largeSize: 20, lineHeightRatio: 1.45, weight: 'semibold' },
  body: { size: 14, largeSize: 18, lineHeightRatio: 1.55, weight: 'regular' },
  label: { size: 14, largeSize: 18, lineHeightRatio: 1.45, weight: 'semibold' },
  caption: { size: 12, largeSize: 15, lineHeightRatio: 1.5, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof typeScale;

export const shadows = {
  raised: '0 2px 6px rgba(16, 24, 40, 0.16)',
  floating: '0 6px 20px rgba(16, 24, 40, 0.14)',
} as const;

/** Maximum width of the app on tablets, in points. */
export const LANE_WIDTH = 520;
