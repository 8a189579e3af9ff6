import type { FeatureManifest } from '@/core/features';

export const dataExchangeFeature: FeatureManifest = {
  translations: { en: {}, es: {} },
  screens: [],
};
