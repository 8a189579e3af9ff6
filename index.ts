import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { synchronizeNativeColorScheme } from '@/core/native-color-scheme';
import { nativeServices } from '@/platform/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; expected the server's URL.");
}

synchronizeNativeColorScheme();
registerRootComponent(createApp({ apiUrl, platform: nativeServices }).App);
