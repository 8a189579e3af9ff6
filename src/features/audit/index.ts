import type { RecordReference } from '@/components';
import type { ListAuditEntriesParams } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { HistoryMenuItem } from './components/HistoryMenuItem';
import { translations } from './locales';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { RecordHistoryScreen } from './screens/RecordHistoryScreen';

declare module '@/core/features/registry' {
  interface Translations {
    audit: typeof translations.en;
  }
  interface AppRoutes {
    AuditLog: undefined;
    RecordHistory: RecordReference;
  }
  interface ExtensionPoints {
    /** An `IconButton` in the audit log's header. `filter` selects the entries on screen. */
    auditLogAction: { filter: ListAuditEntriesParams };
  }
}

const permission = 'read_audit';

export const auditFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'AuditLog',
      component: AuditLogScreen,
      path: 'audit',
      permission,
      menu: { labelKey: 'audit.title', icon: 'time-outline', group: 'admin', order: 420 },
    },
    {
      name: 'RecordHistory',
      component: RecordHistoryScreen,
      path: 'audit/:entity/:recordId',
      permission,
    },
  ],
  extensions: [{ point: 'recordMenu', order: 10, permission, component: HistoryMenuItem }],
};
