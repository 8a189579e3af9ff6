import type { Coordinate } from './map';

export interface LocationFix extends Coordinate {
  /** When the fix was captured, in whole milliseconds since the epoch. */
  ts: number;
  /** In m/s. */
  speed: number | null;
  /** The radius of uncertainty in meters. */
  accuracy: number | null;
}

/** Access to precise location. Only the system settings can change `blocked`. */
export type LocationAccess = 'granted' | 'requestable' | 'blocked';

export interface TrackingListener {
  /** The system may suspend the app once the returned promise settles. */
  onFixes(fixes: LocationFix[]): Promise<void>;
  /** The provider failed, possibly because access was revoked. */
  onError(): Promise<void>;
}

/** The text of the notification that Android shows while tracking runs. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export interface LocationService {
  /** Asks for permission when needed. Resolves to `null` when it is denied or no fix is available. */
  getCurrentPosition(): Promise<Coordinate | null>;
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Starts frequent fixes that continue in the background. Idempotent; rejects on a failure. */
  startTracking(notification: TrackingNotification): Promise<void>;
  /** Also stops tracking that an earlier process started. Idempotent. */
  stopTracking(): Promise<void>;
  /** Sets the only listener, which also receives earlier fixes. Returns the function that removes it. */
  setTrackingListener(listener: TrackingListener): () => void;
}
