import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';

export { useDirectory, useMemberOptions } from './use-directory';

declare module '@/core/features/registry' {
  interface Translations {
    members: typeof translations.en;
  }
}

export const membersFeature: FeatureManifest = {
  translations,
  screens: [],
  entities: { membership: { icon: 'person-outline', color: 'ripening' } },
};
