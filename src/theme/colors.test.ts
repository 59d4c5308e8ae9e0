import { DARK_COLORS, LIGHT_COLORS } from './colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'success',
  'warning',
  'danger',
];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'surfaceSelected'];
const FILLS = ['primary', 'solidBlue', 'solidGreen', 'solidAmber', 'solidGrey'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...FILLS.map(fill => ['onPrimary', fill]),
  ['heading', 'background'],
  ['onAccent', 'accent'],
];

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s text has a contrast of at least 4.5 on every surface', (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
