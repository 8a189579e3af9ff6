import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';

export * from './document/blocks';
export * from './document/charts';
export type { PrintableDocument } from './document/document';
export * from './document/markup';
export * from './sharing/use-share-download';
export * from './sharing/use-share-pdf';

declare module '@/core/features/registry' {
  interface Translations {
    reports: typeof translations.en;
  }
}

export const reportsFeature: FeatureManifest = { translations, screens: [] };
