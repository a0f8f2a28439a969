import { colors, tones } from './theme';

/** WCAG 2 relative luminance of an opaque #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'bodyText', 'secondaryText', 'accent', 'lock', 'error'];
const SURFACES = ['background', 'surface', 'raisedSurface', 'control', 'selectedFill', 'errorTint'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['text', 'primary'],
  ['text', 'primaryGradientEnd'],
  ['text', 'destructive'],
  ['onLock', 'lock'],
  ['secondaryInk', 'paper'],
];

test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
  expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
});
