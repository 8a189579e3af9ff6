import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { nativeServices } from '@/platform/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; expected the server's URL.");
}

registerRootComponent(createApp({ apiUrl, platform: nativeServices }).App);
