import type { Role } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberListScreen } from './screens/MemberListScreen';

export { membershipsQuery } from './members.api';
export { useDirectory, useMemberOptions } from './use-directory';

declare module '@/core/features/registry' {
  interface Translations {
    members: typeof translations.en;
  }
  interface AppRoutes {
    Members: undefined;
    InviteMember: { role?: Role } | undefined;
    MemberDetail: { membershipId: string };
  }
}

const permission = 'manage_members';

export const membersFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Members',
      component: MemberListScreen,
      path: 'users',
      permission,
      menu: {
        labelKey: 'members.title',
        icon: 'shield-checkmark-outline',
        group: 'admin',
        order: 400,
      },
    },
    { name: 'InviteMember', component: InviteMemberScreen, path: 'users/invite', permission },
    {
      name: 'MemberDetail',
      component: MemberDetailScreen,
      path: 'users/:membershipId',
      permission,
    },
  ],
  entities: {
    membership: {
      icon: 'person-outline',
      color: 'ripening',
      getRoute: (membershipId) => ['MemberDetail', { membershipId }],
    },
    user: { icon: 'person-circle-outline', color: 'ripening' },
  },
};
