import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#1B6B47';
/** Android's default of 6 MB cannot hold the query cache beside the write queue. */
const ASYNC_STORAGE_SIZE_MB = 200;

/** What iOS shows in its permission dialogs, by language. */
const PERMISSION_PROMPTS = {
  en: {
    location:
      'Headland uses your location to place plots on the map, and shares it with your company while you drive a trip.',
    camera: 'Headland uses the camera for field photos and proof of delivery.',
    photos: 'Headland attaches the photos that you choose to records and pages.',
  },
  es: {
    location:
      'Headland usa tu ubicación para situar parcelas en el mapa y la comparte con tu empresa mientras haces un viaje.',
    camera: 'Headland usa la cámara para las fotos de campo y los comprobantes de entrega.',
    photos: 'Headland adjunta a registros y páginas las fotos que elijas.',
  },
  pt: {
    location:
      'O Headland usa a sua localização para situar parcelas no mapa e partilha-a com a sua empresa durante uma viagem.',
    camera: 'O Headland usa a câmara para fotografias de campo e comprovativos de entrega.',
    photos: 'O Headland anexa a registos e páginas as fotografias que escolher.',
  },
  it: {
    location:
      'Headland usa la tua posizione per collocare gli appezzamenti sulla mappa e la condivide con la tua azienda durante un viaggio.',
    camera: 'Headland usa la fotocamera per le foto in campo e le prove di consegna.',
    photos: 'Headland allega a schede e pagine le foto che scegli.',
  },
  fr: {
    location:
      'Headland utilise votre position pour placer les parcelles sur la carte et la partage avec votre entreprise pendant une tournée.',
    camera:
      'Headland utilise l’appareil photo pour les photos de terrain et les preuves de livraison.',
    photos: 'Headland joint aux fiches et aux pages les photos que vous choisissez.',
  },
};

function buildLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(PERMISSION_PROMPTS).map(([language, { location, camera, photos }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: location,
          NSLocationAlwaysAndWhenInUseUsageDescription: location,
          NSCameraUsageDescription: camera,
          NSPhotoLibraryUsageDescription: photos,
        },
      },
    ]),
  );
}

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
    locales: buildLocales(),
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
      ['expo-localization', { supportedLocales: { ios: Object.keys(PERMISSION_PROMPTS) } }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_PROMPTS.en.location,
          locationAlwaysAndWhenInUsePermission: PERMISSION_PROMPTS.en.location,
          locationAlwaysPermission: PERMISSION_PROMPTS.en.location,
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_PROMPTS.en.camera,
          photosPermission: PERMISSION_PROMPTS.en.photos,
          microphonePermission: false,
        },
      ],
    ],
  });
}
