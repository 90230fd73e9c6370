import { AVATAR_COLORS, GRADIENTS, PASTEL_COLORS, TONES } from './colors';
import { THEMES } from './theme';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'canvas', 'card', 'field'];

const TEXT_PAIRS = [
  ...['text', 'muted', 'primary'].flatMap(foreground =>
    [...SURFACES, 'tint'].map(fill => [foreground, fill]),
  ),
  ...['danger', 'success', 'warning'].flatMap(foreground =>
    ['background', 'canvas', 'card'].map(fill => [foreground, fill]),
  ),
  ...[TONES.success, TONES.warning, TONES.danger].map(({ foreground, fill }) => [foreground, fill]),
  ['onPrimary', 'primary'],
  ...['accept', 'badge', 'brand', 'scrim'].map(fill => ['white', fill]),
];

/** Parses `#rrggbb`, or `rgba()` composited over white, which is the worst photo behind white text. */
function parseChannels(color: string) {
  if (color.startsWith('#')) {
    return color
      .slice(1)
      .match(/../g)
      .map(channel => parseInt(channel, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(channel => channel * alpha + 255 * (1 - alpha));
}

function calculateLuminance(color: string) {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
function calculateContrast(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('%s theme', (_name, { colors, colorScheme }) => {
  it.each(TEXT_PAIRS)('reaches 4.5:1 for %s on %s', (foreground, fill) => {
    expect(calculateContrast(colors[foreground], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(Object.entries(PASTEL_COLORS))('reaches 4.5:1 for text on pastel %s', (_pastelName, pastel) => {
    expect(calculateContrast(colors.text, pastel[colorScheme])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each([...AVATAR_COLORS, ...GRADIENTS.price])('reaches 4.5:1 for white on %s', fill => {
  expect(calculateContrast('#FFFFFF', fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
