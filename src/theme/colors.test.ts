import { darkColors, lightColors } from './colors';

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'info', 'success', 'warning', 'danger'].flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...['neutral', 'info', 'success', 'warning', 'danger'].map(tone => [tone, `${tone}Tint`]),
  ['textSecondary', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onEmergency', 'emergency'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text colours meet WCAG AA', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
