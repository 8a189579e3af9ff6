import type { FeatureManifest } from '@/core/features';

import {
  DeviceComments,
  DeviceComposer,
  TaskComments,
  TripComments,
  TripThreadButton,
} from './components/RecordComments';
import { DrawerUnreadBadge, TabUnreadBadge } from './components/UnreadBadges';
import { startDraftStorage } from './drafts';
import { translations } from './locales';
import type { ThreadTarget } from './messages.api';
import { EditCommentScreen } from './screens/EditCommentScreen';
import { MessagesScreen } from './screens/MessagesScreen';
import { ThreadScreen } from './screens/ThreadScreen';

declare module '@/core/features/registry' {
  interface Translations {
    messages: typeof translations.en;
  }
  interface AppRoutes {
    Messages: undefined;
    /** `focus` opens the keyboard. */
    Thread: ThreadTarget & { focus?: 'composer' };
    EditComment: { commentId: string };
  }
}

const permission = 'use_messages';

export const messagesFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Messages',
      component: MessagesScreen,
      path: 'messages',
      permission,
      menu: {
        labelKey: 'messages.title',
        icon: 'chatbubbles-outline',
        group: 'overview',
        order: 20,
        Badge: DrawerUnreadBadge,
      },
      tab: { labelKey: 'messages.title', rank: 800, order: 800, Badge: TabUnreadBadge },
    },
    {
      name: 'Thread',
      component: ThreadScreen,
      path: 'messages/:targetType(task|trip|device)/:targetId',
      permission,
    },
    { name: 'EditComment', component: EditCommentScreen, path: 'comments/:commentId', permission },
  ],
  extensions: [
    { point: 'taskDetail', order: 90, permission, component: TaskComments },
    { point: 'tripDetail', order: 90, permission, component: TripComments },
    { point: 'tripHeaderAction', order: 10, permission, component: TripThreadButton },
    { point: 'deviceDetail', order: 90, permission, component: DeviceComments },
    { point: 'deviceFooter', order: 10, permission, component: DeviceComposer },
  ],
  entities: { comment: { icon: 'chatbubble-outline', color: 'primary' } },
  start: ({ photos }) => startDraftStorage(photos),
};
