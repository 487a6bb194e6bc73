import { describe, expect, it } from 'vitest';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['text', 'secondary', 'accent', 'success', 'warning', 'danger'];
const SURFACES = ['background', 'card', 'control', 'accentTint', 'warningTint', 'dangerTint'];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ DARK_PALETTE, LIGHT_PALETTE }))('%s', (_name, palette) => {
  const pairs = [
    ['onAccent', 'accent'],
    ...TONES.flatMap((tone) => SURFACES.map((surface) => [tone, surface])),
  ];

  it('has MIN_CONTRAST_RATIO between every tone and surface', () => {
    const failedPairs = pairs.filter(
      ([tone, surface]) =>
        calculateContrastRatio(palette[tone], palette[surface]) < MIN_CONTRAST_RATIO,
    );
    expect(failedPairs).toEqual([]);
  });
});
