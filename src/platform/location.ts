import type { Coordinate } from './map';

export interface LocationService {
  /** Asks for permission when needed. Resolves to `null` when it is denied or no fix is available. */
  getCurrentPosition(): Promise<Coordinate | null>;
}
