import { darkColors, lightColors, tones } from '../../src/styles/colors';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const textPairs = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [foreground, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text pair of the %s theme has a contrast of at least 5:1', (_, colors) => {
  const lowContrastPairs = textPairs.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 5,
  );

  expect(lowContrastPairs).toEqual([]);
});
