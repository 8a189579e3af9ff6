import type { FeatureManifest } from '@/core/features';

export const agronomyFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
