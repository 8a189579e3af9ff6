import type { FeatureManifest } from '@/core/features';

import { NewPageAction, WebsiteHero, WebsiteTile } from './components/WebsiteDashboard';
import { loadFailedUploads } from './failed-uploads.store';
import { translations } from './locales';
import { DeletedPagesScreen } from './screens/DeletedPagesScreen';
import { NewPageScreen, PageEditorScreen } from './screens/PageEditorScreen';
import { PageListScreen } from './screens/PageListScreen';
import { PageVersionsScreen } from './screens/PageVersionsScreen';
import { SiteImagesScreen } from './screens/SiteImagesScreen';
import { SiteSettingsScreen } from './screens/SiteSettingsScreen';
import { loadUnsavedEdits } from './unsaved-edits.store';

declare module '@/core/features/registry' {
  interface Translations {
    website: typeof translations.en;
  }
  interface AppRoutes {
    Pages: undefined;
    NewPage: undefined;
    PageEditor: { pageId: string };
    PageVersions: { pageId: string };
    DeletedPages: undefined;
    SiteSettings: undefined;
    SiteImages: undefined;
  }
}

const permission = 'manage_website';

export const websiteFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Pages',
      component: PageListScreen,
      path: 'pages',
      permission,
      menu: { labelKey: 'website.title', icon: 'globe-outline', group: 'business', order: 310 },
      tab: { labelKey: 'pages.title', rank: 80, order: 80 },
    },
    { name: 'NewPage', component: NewPageScreen, path: 'pages/new', permission },
    { name: 'DeletedPages', component: DeletedPagesScreen, path: 'pages/deleted', permission },
    { name: 'PageEditor', component: PageEditorScreen, path: 'pages/:pageId', permission },
    {
      name: 'PageVersions',
      component: PageVersionsScreen,
      path: 'pages/:pageId/versions',
      permission,
    },
    { name: 'SiteSettings', component: SiteSettingsScreen, path: 'site/settings', permission },
    { name: 'SiteImages', component: SiteImagesScreen, path: 'site/images', permission },
  ],
  extensions: [
    { point: 'dashboardHero', order: 50, permission, component: WebsiteHero },
    { point: 'dashboardTile', order: 40, permission, component: WebsiteTile },
    { point: 'dashboardAction', order: 70, permission, component: NewPageAction },
  ],
  entities: {
    page: {
      icon: 'document-text-outline',
      color: 'ripening',
      getRoute: (pageId) => ['PageEditor', { pageId }],
    },
    site: { icon: 'globe-outline', color: 'ripening', getRoute: () => ['SiteSettings'] },
    site_image: { icon: 'image-outline', color: 'ripening', getRoute: () => ['SiteImages'] },
  },
  start() {
    loadFailedUploads();
    return loadUnsavedEdits();
  },
};
