import type { FeatureManifest } from '@/core/features';

export const websiteFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
