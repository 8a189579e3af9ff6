import type { AppStage, FeatureManifest } from '@/core/features';

import { translations } from './locales';
import { CompanyPickerScreen } from './screens/CompanyPickerScreen';
import { InvitationScreen } from './screens/InvitationScreen';
import { NewCompanyScreen } from './screens/NewCompanyScreen';

declare module '@/core/features/registry' {
  interface Translations {
    companies: typeof translations.en;
  }
  interface AppRoutes {
    CompanyPicker: undefined;
    NewCompany: undefined;
    Invitation: { id: string };
  }
}

const stages: AppStage[] = ['needsCompany', 'inCompany'];

export const companiesFeature: FeatureManifest = {
  translations,
  screens: [
    { name: 'CompanyPicker', component: CompanyPickerScreen, path: 'companies', stages },
    { name: 'NewCompany', component: NewCompanyScreen, path: 'companies/new', stages },
    { name: 'Invitation', component: InvitationScreen, path: 'invitation', stages },
  ],
  entities: { company: { icon: 'business-outline', color: 'primary' } },
};
