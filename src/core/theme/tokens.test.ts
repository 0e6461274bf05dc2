import { COLORS, TONES } from './tokens';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'planned', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['placeholder', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['background', 'text'],
  ['background', 'danger'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('the border of an input on %s has a contrast of at least 3', (surface) => {
    expect(getContrastRatio(colors.borderStrong, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
