import type { Coordinates } from '@rowrose/contract';
import { find } from 'geo-tz';

/** Returns the IANA zone at `coordinates`. A point at sea gets an `Etc/GMT` zone. */
export function findTimeZone({ lat, lon }: Coordinates): string {
  return find(lat, lon)[0];
}
