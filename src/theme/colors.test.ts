import { darkColors, lightColors } from './colors';
import { avatarPalette, brandColors } from './palettes';

const MINIMUM_CONTRAST = 4.5;
const textColors = [
  'text',
  'textSecondary',
  'accent',
  'warning',
  'success',
  'danger',
  'event',
  'note',
];
const surfaces = ['chrome', 'background', 'surface', 'sectionHeader'];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('every text color of the %s theme is readable on every surface', (_, colors) => {
  const pairs = textColors.flatMap((text) => surfaces.map((surface) => [text, surface]));

  const unreadablePairs = pairs.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < MINIMUM_CONTRAST,
  );

  expect(unreadablePairs).toEqual([]);
});

test('initials are readable on every avatar color', () => {
  const unreadableColors = avatarPalette.filter(
    (color) => getContrast(color, brandColors.navy) < MINIMUM_CONTRAST,
  );

  expect(unreadableColors).toEqual([]);
});
