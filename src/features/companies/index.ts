import type { AppStage, FeatureManifest } from '@/core/features';

import { CompanyProfileRow } from './components/CompanyProfileRow';
import { translations } from './locales';
import { CompanyPickerScreen } from './screens/CompanyPickerScreen';
import { CompanyProfileScreen } from './screens/CompanyProfileScreen';
import { InvitationScreen } from './screens/InvitationScreen';
import { ModulesScreen } from './screens/ModulesScreen';
import { NewCompanyScreen } from './screens/NewCompanyScreen';

export { getCountryName, getTimeZoneName } from './region-names';

declare module '@/core/features/registry' {
  interface Translations {
    companies: typeof translations.en;
  }
  interface AppRoutes {
    CompanyPicker: undefined;
    NewCompany: undefined;
    Invitation: { id: string };
    CompanyProfile: undefined;
    Modules: undefined;
  }
}

const stages: AppStage[] = ['needsCompany', 'inCompany'];

export const companiesFeature: FeatureManifest = {
  translations,
  screens: [
    { name: 'CompanyPicker', component: CompanyPickerScreen, path: 'companies', stages },
    { name: 'NewCompany', component: NewCompanyScreen, path: 'companies/new', stages },
    { name: 'Invitation', component: InvitationScreen, path: 'invitation', stages },
    {
      name: 'CompanyProfile',
      component: CompanyProfileScreen,
      path: 'settings/company',
      permission: 'write_company',
    },
    {
      name: 'Modules',
      component: ModulesScreen,
      path: 'modules',
      permission: 'manage_modules',
      menu: { labelKey: 'modules.title', icon: 'apps-outline', group: 'admin', order: 410 },
    },
  ],
  extensions: [
    {
      point: 'companySettings',
      order: 10,
      permission: 'write_company',
      component: CompanyProfileRow,
    },
  ],
  entities: {
    company: { icon: 'business-outline', color: 'primary', getRoute: () => ['CompanyProfile'] },
  },
};
