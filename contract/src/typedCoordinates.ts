import { formatNumber } from './numbers.ts';
import { normalizeTypedText, type ParseResult } from './typedNumbers.ts';

export interface Coordinates {
  lat: number;
  lon: number;
}

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
/** Groups: hemisphere prefix, sign, degrees, minutes, seconds, hemisphere suffix. */
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])? ?(${DECIMAL})(?: ?°(?: ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?")?)?)? ?([NSEW])?$`,
);
const COORDINATE_DECIMALS = 6;

/** `hemispheres` holds the positive letter and then the negative one, such as `NS`. */
function parseAngle(text: string, hemispheres: string): number | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix = '', sign, degrees, minutes = '0', seconds = '0', suffix = ''] = match;
  const hemisphere = prefix + suffix;
  if (hemisphere.length > 1 || !hemispheres.includes(hemisphere)) return null;
  const magnitude = [degrees, minutes, seconds].reduce(
    (sum, part, index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  return sign === '-' || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}

/** Parses `45.07, 7.68`, `45,07 7,68`, `29.16 S, 51.53 W` or degrees with minutes and seconds. */
export function parseTypedCoordinates(typedText: string): ParseResult<Coordinates> {
  const text = normalizeTypedText(typedText.replace(/º/g, '°'))
    .toUpperCase()
    .replace(/[()]/g, '')
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"');
  // A comma is both a decimal mark and a separator, so every split position is a candidate.
  const candidates = new Map<string, Coordinates>();
  for (const { index } of text.matchAll(/[,;/ ]/g)) {
    const lat = parseAngle(text.slice(0, index), 'NS');
    const lon = parseAngle(text.slice(index + 1), 'EW');
    if (lat !== null && lon !== null) candidates.set(`${lat} ${lon}`, { lat, lon });
  }
  const isSingleAngle = parseAngle(text, 'NS') !== null;
  if (candidates.size === 0 || isSingleAngle)
    return { error: 'Enter the latitude and then the longitude, such as 45.07, 7.68.' };
  if (candidates.size > 1)
    return {
      error: 'The commas can be read in two ways. Use points for decimals, such as 45.07, 7.68.',
    };
  return { value: [...candidates.values()][0] };
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatNumber(lat, COORDINATE_DECIMALS)}, ${formatNumber(lon, COORDINATE_DECIMALS)}`;
}
