import type { FeatureManifest } from '@/core/features';

export const iotFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
