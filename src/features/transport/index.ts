import type { FeatureManifest } from '@/core/features';

export const transportFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
