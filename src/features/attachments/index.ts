import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';

export { usePhotoPicker } from './hooks/use-photo-picker';

declare module '@/core/features/registry' {
  interface Translations {
    attachments: typeof translations.en;
  }
}

export const attachmentsFeature: FeatureManifest = { translations, screens: [] };
