import type { FeatureManifest } from '@/core/features';

export const traceabilityFeature: FeatureManifest = {
  translations: { en: {}, es: {} },
  screens: [],
};
