import { type ColorName, darkColors, lightColors } from './tokens';

const TINT_OPACITY = 0.11;
const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'textSubtle',
  'primary',
  'success',
  'warning',
  'error',
  'transport',
  'ripening',
  'sensor',
];

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** WCAG 2 contrast ratio. */
function computeContrast(...colors: number[][]): number {
  const luminances = colors.map((channels) => {
    const [red = 0, green = 0, blue = 0] = channels.map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on its own tint', (name) => {
    const text = parseChannels(colors[name]);
    const tint = parseChannels(colors.surface).map(
      (value, index) => value + (text[index]! - value) * TINT_OPACITY,
    );

    expect(computeContrast(text, tint)).toBeGreaterThanOrEqual(4.5);
  });
});
