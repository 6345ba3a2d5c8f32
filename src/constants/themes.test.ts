import { DARK_THEME, LIGHT_THEME } from './themes';

const MIN_CONTRAST_RATIO = 5;

/** WCAG 2 relative luminance of a "#RRGGBB" colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({ colors, accents, illustration }) {
  const accentPairs = Object.values(accents).flatMap((accent) => [
    [colors.textOnFill, accent.foregroundColor],
    ...[colors.text, colors.mutedText, accent.foregroundColor].flatMap((textColor) =>
      [colors.background, colors.surface, accent.backgroundColor].map((background) => [
        textColor,
        background,
      ]),
    ),
  ]);
  const countPairs = [illustration.cyan, illustration.paleViolet, illustration.yellow].map(
    (fill) => [illustration.stroke, fill],
  );
  return [...accentPairs, ...countPairs];
}

test('the contrast formula gives 21 for black on white', () => {
  expect(getContrastRatio(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text colour pair in the %s theme has a contrast of at least 5', (_name, theme) => {
  // The negated comparison also selects NaN, which a colour in another format produces.
  const lowContrastPairs = listTextColorPairs(theme).filter(
    (pair) => !(getContrastRatio(pair) >= MIN_CONTRAST_RATIO),
  );

  expect(lowContrastPairs).toEqual([]);
});
