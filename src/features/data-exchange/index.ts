import type { FeatureManifest } from '@/core/features';

import { AuditExportButton, ExportControl, RecordExportItem } from './exports/ExportControls';
import { ImportControl } from './imports/ImportControl';
import { translations } from './locales';
import { DataExchangeScreen } from './screens/DataExchangeScreen';
import { ExportScreen } from './screens/ExportScreen';
import { ImportScreen } from './screens/ImportScreen';

declare module '@/core/features/registry' {
  interface Translations {
    dataExchange: typeof translations.en;
  }
  interface AppRoutes {
    DataExchange: undefined;
    Import: { resource: string };
    /** The other parameters are the filters of `GET /exports/{list}`. */
    Export: { list: string } & Record<string, string>;
  }
}

/** The screens check each list's own permission. */
const permission = 'read_dashboard';

export const dataExchangeFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'DataExchange',
      component: DataExchangeScreen,
      path: 'data',
      permission,
      menu: {
        labelKey: 'dataExchange.title',
        icon: 'swap-vertical-outline',
        group: 'business',
        order: 330,
      },
    },
    { name: 'Import', component: ImportScreen, path: 'data/import/:resource', permission },
    { name: 'Export', component: ExportScreen, path: 'data/export/:list', permission },
  ],
  extensions: [
    { point: 'listImport', order: 10, permission, component: ImportControl },
    { point: 'listExport', order: 10, permission, component: ExportControl },
    { point: 'auditLogAction', order: 10, permission, component: AuditExportButton },
    { point: 'recordMenu', order: 50, permission, component: RecordExportItem },
  ],
};
