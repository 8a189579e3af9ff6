import { type ComponentType, createContext, use } from 'react';

import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { PhotoService } from './photos';

export type * from './date-time-picker';
export type * from './documents';
export type * from './location';
export type * from './map';
export type * from './photos';

export interface HtmlViewProps {
  html: string;
  label: string;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The device capabilities that an entry point hands to the app. */
export interface PlatformServices {
  /** Names this device in the user's list of signed-in devices. */
  deviceName: string | null;
  secureStorage: SecureStorage;
  location: LocationService;
  photos: PhotoService;
  documents: DocumentService;
  /** Fills its parent with a document that runs no scripts and opens no links. */
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** `null` without a Google Maps key; maps then draw their geometry on a blank canvas. */
  MapView: ComponentType<MapViewProps> | null;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

/** A native map shows a snapshot of each marker. Content that changes by itself requests a new one. */
export const MarkerRedrawContext = createContext<(() => void) | null>(null);

export function usePlatform(): PlatformServices {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider.');
  }
  return platform;
}
