import AsyncStorage from '@react-native-async-storage/async-storage';
import { Text, TextInput } from 'react-native';

import type { PlatformServices } from '@/platform';

/** Inert device capabilities. A test passes its own for the one that it exercises. */
export const testPlatform: PlatformServices = {
  deviceName: 'Test phone',
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  },
  location: {
    getCurrentPosition: async () => null,
    getAccess: async () => 'blocked',
    requestAccess: async () => 'blocked',
    startTracking: async () => undefined,
    stopTracking: async () => undefined,
    setTrackingListener: () => () => undefined,
  },
  photos: {
    pickPhoto: async () => ({ fileName: 'photo.jpg', mimeType: 'image/jpeg' }),
    storePng: async () => ({ fileName: 'drawing.png', mimeType: 'image/png' }),
    getUri: ({ fileName }) => `file:///${fileName}`,
    toFormPart: async () => new Blob([]),
    deleteImage: () => undefined,
  },
  documents: {
    pickFile: async () => null,
    downloadFile: async () => ({
      status: 200,
      headers: {
        'Content-Type': 'text/csv; charset=utf-8',
        'Content-Disposition': 'attachment; filename="export.csv"',
        'X-Request-Id': 'request',
      },
      body: 'file:///download',
    }),
    shareFile: async () => undefined,
    sharePdf: async () => undefined,
  },
  HtmlView: ({ html, label }) => <Text aria-label={label}>{html}</Text>,
  DateTimePicker: ({ value, onConfirm }) => (
    <TextInput aria-label="Picker" value={value} onChangeText={onConfirm} />
  ),
  MapView: null,
};
