import type { PlatformServices } from '@/platform';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { documents } from './documents';
import { HtmlView } from './HtmlView';
import { location } from './location';
import { photos } from './photos';

/** What the browser preview uses in place of the phone's capabilities. */
export const browserServices: PlatformServices = {
  deviceName: 'Browser preview',
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  },
  location,
  photos,
  documents,
  HtmlView,
  DateTimePicker: BrowserDateTimePicker,
  MapView: null,
};
