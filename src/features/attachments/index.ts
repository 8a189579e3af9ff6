import type { FeatureManifest } from '@/core/features';

export const attachmentsFeature: FeatureManifest = {
  translations: { en: {}, es: {} },
  screens: [],
};
