import type { FeatureManifest } from '@/core/features';

export const messagesFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
