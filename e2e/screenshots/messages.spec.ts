import type { Page } from '@playwright/test';

import { listDevices, listThreads } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

import { captureScreen } from '../support/capture-screen';
import { getButton, getField, getVisibleText } from '../support/fixtures';

function buildTargetPath(prefix: string, search: string) {
  return async ({ members }: DemoEstate) =>
    `${prefix}/${(await listThreads({ search }, members.admin.api)).items[0]?.targetId}`;
}

const getTaskThreadPath = buildTargetPath('/messages/task', 'Repair trellis wire');

function openOwnComment(page: Page): Promise<void> {
  // Only the caption of an own comment starts with its time.
  return getButton(page, /^\d+:\d\d/)
    .first()
    .click();
}

captureScreen('messages', { path: '/messages', states: ['offline', 'loading', 'empty', 'error'] });

captureScreen('messages-driver', { role: 'driver', path: '/messages', states: ['empty'] });

captureScreen('thread', {
  role: 'manager',
  path: getTaskThreadPath,
  states: ['loading', 'error', 'offline'],
});

captureScreen('thread-empty', {
  path: async ({ members }) =>
    `/messages/device/${(await listDevices({ search: 'Tank 1' }, members.admin.api)).items[0]?.id}`,
});

captureScreen('thread-mention', {
  role: 'manager',
  path: buildTargetPath('/messages/device', 'Tank 3'),
  prepare: (page) => getField(page, 'Write a comment').fill('Please log the density too, @'),
});

captureScreen('comment-menu', { role: 'field', path: getTaskThreadPath, prepare: openOwnComment });

captureScreen('comment-form', {
  role: 'field',
  path: getTaskThreadPath,
  async prepare(page) {
    await openOwnComment(page);
    await getButton(page, 'Edit').click();
  },
});

captureScreen('task-comments', { path: buildTargetPath('/tasks', 'Repair trellis wire') });

captureScreen('device-comments', {
  path: buildTargetPath('/devices', 'Tank 3'),
  prepare: (page) => getVisibleText(page, 'Comments').scrollIntoViewIfNeeded(),
});

captureScreen('notifications', {
  path: '/notifications',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('notification-settings', {
  path: '/settings/notifications',
  states: ['loading', 'error', 'offline'],
});
