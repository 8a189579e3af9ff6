import { type Color, renderPng } from './png';

const WIDTH = 1080;
const HEIGHT = 660;
const SUN_COLOR = 'FFF6DC';
const VINE_COLOR = '1D330F';

/** The sky from top to horizon, and the hills from back to front. */
const PALETTES = {
  evening: {
    sunX: 780,
    sky: ['E9A873', 'FBE7BD'],
    hills: ['B79A8C', 'A3A05C', '7F8F43', '5C7533', '3F5A27'],
  },
  autumn: {
    sunX: 260,
    sky: ['9CC3E0', 'F4EFE0'],
    hills: ['A9A9B5', 'C99A4B', 'B5722F', '93491F', '6D3418'],
  },
  spring: {
    sunX: 560,
    sky: ['7FB8E6', 'EAF5F3'],
    hills: ['9DB5C4', 'A9C97A', '86B557', '64993F', '467A2F'],
  },
} as const;

function parseColor(hex: string): Color {
  return [...Buffer.from(hex, 'hex'), 255];
}

/** `opacity` is clamped, so a signed distance in pixels yields an antialiased edge. */
function blendColors(background: Color, foreground: Color, opacity: number): Color {
  if (opacity <= 0) {
    return background;
  }
  const weight = Math.min(opacity, 1);
  return background.map((channel, index) => channel + (foreground[index]! - channel) * weight);
}

/** Draws hills with rows of vines along their contours. */
export function drawVineyard(season: keyof typeof PALETTES): Buffer<ArrayBuffer> {
  const { sunX, sky, hills } = PALETTES[season];
  const [zenith, horizon] = [parseColor(sky[0]), parseColor(sky[1])];
  const [sun, vine] = [parseColor(SUN_COLOR), parseColor(VINE_COLOR)];
  const hillColors = hills.map(parseColor);
  const getRidgeY = (x: number, hillIndex: number) =>
    250 + 80 * hillIndex + 34 * Math.sin(x / 190 + 2.3 * hillIndex + sunX);

  function getHillPixel(x: number, y: number, hillIndex: number): Color {
    const ground = hillColors[hillIndex];
    if (!ground) {
      return blendColors(
        blendColors(zenith, horizon, y / 300),
        sun,
        48 - Math.hypot(x - sunX, y - 190),
      );
    }
    const depth = y - getRidgeY(x, hillIndex);
    if (depth < 1) {
      return blendColors(getHillPixel(x, y, hillIndex - 1), ground, depth);
    }
    const [vineSpacing, rowSpacing] = [3 + 3 * hillIndex, 6 + 5 * hillIndex];
    const distance = Math.hypot(
      (x % vineSpacing) - vineSpacing / 2,
      (depth % rowSpacing) - rowSpacing / 2,
    );
    return blendColors(ground, vine, 0.4 * Math.min(1, 1.6 * hillIndex - distance));
  }

  return renderPng(WIDTH, HEIGHT, (x, y) => getHillPixel(x, y, hillColors.length - 1));
}

/** Draws a bunch of six grapes on a transparent background. */
export function drawLogo(hexColor: string): Buffer<ArrayBuffer> {
  const grape = parseColor(hexColor.replace('#', ''));
  const transparent = [...grape.slice(0, 3), 0];
  const centers = [
    [50, 56],
    [100, 56],
    [150, 56],
    [75, 100],
    [125, 100],
    [100, 144],
  ] as const;
  return renderPng(200, 200, (x, y) => {
    const distance = Math.min(...centers.map((center) => Math.hypot(x - center[0], y - center[1])));
    return blendColors(transparent, grape, 23 - distance);
  });
}
