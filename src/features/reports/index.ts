import type { FeatureManifest } from '@/core/features';

export const reportsFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
