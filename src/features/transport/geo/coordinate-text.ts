import type { Coordinate } from '@/platform';

const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
/** In order of precedence: the pin of a place, a queried point, the center of the view. */
const LINK_PATTERNS = [
  new RegExp(`!3d${LINK_NUMBER}!4d${LINK_NUMBER}`),
  new RegExp(
    `[?&](?:q|ll|query|destination|coordinate)=${LINK_NUMBER}(?:,|%2C)(?:\\+|%20)?${LINK_NUMBER}`,
    'i',
  ),
  new RegExp(`(?:/@|^geo:)${LINK_NUMBER},${LINK_NUMBER}`),
];

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const ANGLE_PATTERN = new RegExp(
  `^([-+]?)${NUMBER}(?:°(?:${NUMBER}')?(?:${NUMBER}")?)?([NSEWO]?)$`,
);

/** `hemispheres` holds the letter of the positive hemisphere, then those of the negative one. */
function parseAngle(text: string, hemispheres: string): number {
  const [, sign, degrees, minutes = 0, seconds = 0, hemisphere = ''] =
    ANGLE_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  if (!hemispheres.includes(hemisphere) || Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || hemispheres.indexOf(hemisphere) > 0 ? -angle : angle;
}

function splitAngles(text: string): string[] {
  const linkMatch = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (linkMatch) {
    return linkMatch.slice(1);
  }
  const normalized = (text.includes('.') ? text : text.replace(/(\d),(\d)/g, '$1.$2'))
    .toUpperCase()
    .replace(/[()]/g, '')
    .replace(/−/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/([NS])\s*(?=\d)/, '$1,')
    .trim();
  return normalized.split(/[,;]/.test(normalized) ? /[,;]/ : /\s+/);
}

/** Parses latitude and longitude from decimal degrees, degrees with minutes, or a map link. */
export function parseCoordinate(text: string): Coordinate | null {
  const [latText = '', lonText = '', ...surplus] = splitAngles(text.trim());
  // `O` is west in Spanish, Portuguese, French and Italian.
  const [lat, lon] = [parseAngle(latText, 'NS'), parseAngle(lonText, 'EWO')];
  return surplus.length === 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Uses a decimal point in every language, as map applications do. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${Number(lat.toFixed(6))}, ${Number(lon.toFixed(6))}`;
}
