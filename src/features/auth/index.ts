import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';
import { NameScreen } from './screens/NameScreen';
import { SignInLinkScreen } from './screens/SignInLinkScreen';
import { SignInScreen } from './screens/SignInScreen';

export { confirmSignOut } from './auth.actions';
export { nameSchema } from './auth.schema';

declare module '@/core/features/registry' {
  interface Translations {
    auth: typeof translations.en;
  }
  interface AppRoutes {
    SignIn: undefined;
    SignInLink: { token: string };
    Name: undefined;
  }
}

export const authFeature: FeatureManifest = {
  translations,
  screens: [
    { name: 'SignIn', component: SignInScreen, path: 'welcome', stages: ['signedOut'] },
    { name: 'SignInLink', component: SignInLinkScreen, path: 'sign-in', stages: ['signedOut'] },
    { name: 'Name', component: NameScreen, path: 'name', stages: ['needsName'] },
  ],
};
