import type { FeatureManifest } from '@/core/features';
import type { QueuedWrite } from '@/core/offline';

import { PendingChangesRow } from './components/PendingChangesRow';
import { translations } from './locales';
import { PendingChangesScreen } from './screens/PendingChangesScreen';

declare module '@/core/features/registry' {
  interface Translations {
    pendingChanges: typeof translations.en;
  }
  interface AppRoutes {
    PendingChanges: undefined;
  }
  interface ExtensionPoints {
    /** A further way to resolve a refused write, rendered in its card. */
    refusedWriteAction: { write: QueuedWrite };
  }
}

export const pendingChangesFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'PendingChanges',
      component: PendingChangesScreen,
      path: 'pending-changes',
      stages: ['needsCompany', 'inCompany'],
    },
  ],
  extensions: [{ point: 'accountSettings', order: 30, component: PendingChangesRow }],
};
