import { modelName } from 'expo-device';

import type { PlatformServices } from '..';
import { documents } from './documents';
import { GoogleMap, hasGoogleMapsKey } from './GoogleMap';
import { HtmlView } from './HtmlView';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { photos } from './photos';
import { secureStorage } from './secure-storage';

export const nativeServices: PlatformServices = {
  deviceName: modelName,
  secureStorage,
  location,
  photos,
  documents,
  HtmlView,
  DateTimePicker: NativeDateTimePicker,
  MapView: hasGoogleMapsKey() ? GoogleMap : null,
};
