import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** `layers` are ordered from the bottom. */
function getLuminance(...layers) {
  const channels = layers.map(parseChannels).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map((value, index) => value * (1 - alpha) + above[index] * alpha);
  });
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, ...backgroundLayers) {
  const luminances = [getLuminance(textColor), getLuminance(...backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  test.each([
    ['text', 'surface'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'surfaceMuted'],
    ['primaryText', 'surfaceRaised'],
    ['danger', 'surface'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'dangerFill'],
    ['onOverlay', 'overlay'],
    ['onOverlayAccent', 'overlay'],
  ])('has enough contrast for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tones))('has enough contrast for a %s badge on a card', (tone) => {
    const { text, tint } = tones[tone];

    expect(getContrast(text, colors.surface, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
