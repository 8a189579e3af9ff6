import type { FeatureManifest } from '@/core/features';

export const auditFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
