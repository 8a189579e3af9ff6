import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#1B6B47';
/** Android's default of 6 MB cannot hold the query cache beside the write queue. */
const ASYNC_STORAGE_SIZE_MB = 200;

function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((item) => !('key' in item && item.key === key));
    gradle.modResults.push({ type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) });
    return gradle;
  });
}

export default function buildConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error("EXPO_PUBLIC_API_URL is not set; a release build needs the server's URL.");
  }
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return withLargerAsyncStorage({
    name: 'Headland',
    slug: 'headland',
    scheme: 'headland',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: 'app.headland',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'app.headland',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    },
    extra: {
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
    plugins: [
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-localization',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Headland uses your location to place plots on the map, and shares it with your company while you drive a trip.',
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Headland uses the camera for field photos and proof of delivery.',
          photosPermission: 'Headland attaches the photos that you choose to records and pages.',
          microphonePermission: false,
        },
      ],
    ],
  });
}
