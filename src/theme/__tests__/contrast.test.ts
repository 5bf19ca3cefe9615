import { avatarColors } from '../colors';
import { darkTheme, lightTheme } from '../themes';

const MIN_CONTRAST = 4.5;
const TEXT_COLOR_NAMES = ['text', 'textBody', 'textMuted', 'accentText'];

function parseChannels(color) {
  return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast of `foreground` on `tint` composited over `background`. */
function getContrast(foreground, background, tint = '#00000000') {
  const tintChannels = parseChannels(tint);
  const alpha = tintChannels[3];
  const composite = parseChannels(background).map(
    (value, index) => value * (1 - alpha) + tintChannels[index] * alpha,
  );
  const luminances = [getLuminance(parseChannels(foreground)), getLuminance(composite)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_, { colors, tones }) => {
  const getMinContrast = (color, tint) =>
    Math.min(
      ...[colors.background, colors.surface, colors.card].map((surface) =>
        getContrast(color, surface, tint),
      ),
    );

  it.each([...TEXT_COLOR_NAMES, 'success', 'warning', 'danger', 'info'])(
    'keeps %s legible on every surface',
    (name) => {
      expect(getMinContrast(colors[name])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(TEXT_COLOR_NAMES)('keeps %s legible in a selected row', (name) => {
    expect(getMinContrast(colors[name], colors.accentTint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each([
    ['textBody', 'fill'],
    ['text', 'selectedSegment'],
    ['textMuted', 'divider'],
  ])('keeps %s legible on %s', (name, fill) => {
    expect(getContrast(colors[name], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(Object.keys(tones))('keeps a %s pill legible on every surface', (tone) => {
    expect(getMinContrast(tones[tone].color, tones[tone].tint)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

it.each([darkTheme.colors.accentFill, darkTheme.colors.dangerFill, ...avatarColors])(
  'keeps white text legible on %s',
  (fill) => {
    expect(getContrast(darkTheme.colors.onAccent, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
