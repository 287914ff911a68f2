import { COLORS, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const tones = Object.values(TONES);
const TEXT_PAIRS = [
  ...tones,
  ...combineColors(['text', ...tones.map((tone) => tone.foreground)], ['background', 'surface']),
  ...combineColors(
    ['text', 'textSecondary'],
    tones.map((tone) => tone.background),
  ),
  { foreground: 'onPrimary', background: 'primaryFill' },
];
const CONTROL_PAIRS = combineColors(['borderStrong'], ['background', 'surface']);

/** WCAG 2.2's relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_themeName, colors) => {
  function listPassingPairs(pairs, minContrast) {
    return pairs.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) >= minContrast,
    );
  }

  test('every text colour has AA contrast on its backgrounds', () => {
    expect(listPassingPairs(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual(TEXT_PAIRS);
  });

  test('the border of a control has AA contrast on its backgrounds', () => {
    expect(listPassingPairs(CONTROL_PAIRS, MIN_CONTROL_CONTRAST)).toEqual(CONTROL_PAIRS);
  });
});
