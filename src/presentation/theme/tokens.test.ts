import { brand, darkTheme, lightTheme } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs(theme) {
  const tones = Object.values(theme.tones);
  const textColors = [theme.text1, theme.text2, theme.text3, ...tones.map(tone => tone.text)];
  return [
    ...textColors.flatMap(color => [
      [color, theme.page],
      [color, theme.card],
      [color, theme.highlight],
    ]),
    ...tones.map(tone => [tone.text, tone.tint]),
    [theme.onPrimary, theme.tones.primary.graphic],
    [theme.onPrimary, theme.tones.danger.graphic],
  ];
}

test.each([
  ['light', listTextPairs(lightTheme)],
  ['dark', listTextPairs(darkTheme)],
  ['brand', [brand.blue, brand.navy, brand.badge].map(background => [brand.white, background])],
])('%s text has a contrast of at least 4.5', (_, pairs) => {
  expect(pairs.filter(pair => getContrast(...pair) < 4.5)).toEqual([]);
});
