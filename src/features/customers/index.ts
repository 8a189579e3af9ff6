import type { FeatureManifest } from '@/core/features';

export const customersFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
