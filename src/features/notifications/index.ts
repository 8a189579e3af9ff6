import type { FeatureManifest } from '@/core/features';

export const notificationsFeature: FeatureManifest = {
  translations: { en: {}, es: {} },
  screens: [],
};
