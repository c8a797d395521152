import { describe, expect, test } from 'vitest';
import { colors, tones, typeScale } from '@/lib/theme';

const WCAG_AA_RATIO = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colorNames) {
  const luminances = colorNames.map((name) => getRelativeLuminance(colors[name]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('theme', () => {
  test.each(Object.entries(tones))('gives the %s tone AA contrast', (_name, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });

  test.each(['white', 'fill', 'border', 'sageTint', 'sageWash', 'sagePill'])(
    'gives muted text AA contrast on %s',
    (surface) => {
      expect(getContrastRatio('muted', surface)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    },
  );

  test('has no text under 12 points', () => {
    const sizes = Object.values(typeScale).map(({ size }) => size);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(12);
  });
});
