import {
  type CommentTargetType,
  createComment,
  listDevices,
  listNotifications,
  listTasks,
  listTrips,
  markNotificationsRead,
  markThreadRead,
  type Role,
} from '@/core/api';

import type { DemoEstate } from './estate';
import {
  buildBackdatedRequest,
  type DemoPhoto,
  findLatestDelivery,
  seedDeliveryProofs,
  uploadDemoPhoto,
} from './messages-photos';

const MINUTE_MS = 60_000;

interface DemoComment {
  role: Role;
  minutesAgo: number;
  text: string;
  photo?: DemoPhoto;
}

interface DemoThread {
  targetType: CommentTargetType;
  findTarget(estate: DemoEstate): Promise<{ id: string } | undefined>;
  /** Members with these roles have read the whole thread; authors have read up to their own comment. */
  readerRoles?: Role[];
  comments: DemoComment[];
}

async function findTask({ members }: DemoEstate, search: string) {
  return (await listTasks({ search }, members.manager.api)).items[0];
}

/** Oldest first, because Messages orders threads by the arrival of their last comment. */
const THREADS: DemoThread[] = [
  {
    targetType: 'trip',
    findTarget: findLatestDelivery,
    readerRoles: ['admin', 'driver'],
    comments: [
      {
        role: 'driver',
        minutesAgo: 490,
        text: 'All delivered and signed for. They asked for an earlier slot next week.',
      },
      {
        role: 'manager',
        minutesAgo: 470,
        text: 'Thanks, Nuno. I’ll move them to the morning run.',
      },
    ],
  },
  {
    targetType: 'task',
    findTarget: (estate) => findTask(estate, 'Berry sampling'),
    readerRoles: ['manager', 'field'],
    comments: [
      {
        role: 'field',
        minutesAgo: 260,
        text: '200 berries from both sides of the rows. Even bunches and no rot.',
        photo: 'grapes.jpg',
      },
      { role: 'admin', minutesAgo: 245, text: 'Looks good. Same rows again in a week, please.' },
    ],
  },
  {
    targetType: 'task',
    findTarget: (estate) => findTask(estate, 'Repair trellis wire'),
    comments: [
      {
        role: 'field',
        minutesAgo: 1560,
        text: 'The top wire has snapped in row 14.',
        photo: 'trellis.jpg',
      },
      { role: 'admin', minutesAgo: 1530, text: 'Can it wait for the new tensioners?' },
      {
        role: 'manager',
        minutesAgo: 130,
        text: 'They came this morning. @Rui Santos they’re in the workshop.',
      },
      { role: 'field', minutesAgo: 95, text: 'Got them. I’ll fix it after the sulphur run.' },
    ],
  },
  {
    targetType: 'trip',
    findTarget: async ({ today, members }) =>
      (await listTrips({ plannedDate: today }, members.driver.api)).items[0],
    readerRoles: ['admin'],
    comments: [
      { role: 'driver', minutesAgo: 58, text: 'Loaded, and the box is down to temperature.' },
      {
        role: 'manager',
        minutesAgo: 52,
        text: 'Roadworks at the first stop, so use the rear gate.',
      },
      { role: 'manager', minutesAgo: 51, text: 'Ring ten minutes ahead and they’ll open it.' },
    ],
  },
  {
    targetType: 'device',
    findTarget: async ({ members }) =>
      (await listDevices({ search: 'Tank 3' }, members.manager.api)).items[0],
    comments: [
      {
        role: 'manager',
        minutesAgo: 24,
        text: '@Rui Santos this one is climbing fast. Can you take a look?',
      },
      { role: 'field', minutesAgo: 16, text: 'Cooling valve was shut. Opening it.' },
      { role: 'admin', minutesAgo: 14, text: 'Thanks, check again in half an hour.' },
      {
        role: 'field',
        minutesAgo: 4,
        text: '@Marta Costa the jacket is cold again, but the valve is stiff. We should replace it.',
      },
    ],
  },
];

async function seedThread(estate: DemoEstate, thread: DemoThread): Promise<void> {
  const { members } = estate;
  const record = await thread.findTarget(estate);
  if (!record) {
    throw new Error(
      `the ${thread.targetType} of the demo thread "${thread.comments[0]?.text}" does not exist`,
    );
  }
  const target = { targetType: thread.targetType, targetId: record.id };

  for (const { role, minutesAgo, text, photo } of thread.comments) {
    const request = buildBackdatedRequest(members[role], Date.now() - minutesAgo * MINUTE_MS);
    const mentionIds = Object.values(members)
      .filter(({ user }) => text.includes(`@${user.displayName}`))
      .map(({ membershipId }) => membershipId);
    const comment = await createComment(
      { ...target, text, mentionIds, photoCount: photo ? 1 : 0 },
      request,
    );
    if (photo) {
      await uploadDemoPhoto(photo, { targetType: 'comment', targetId: comment.id }, request);
    }
    await markThreadRead(target, request);
  }
  await Promise.all(
    (thread.readerRoles ?? []).map((role) => markThreadRead(target, members[role].api)),
  );
}

async function markPastTripNoticesRead({ today, members }: DemoEstate): Promise<void> {
  const { items } = await listNotifications({}, members.driver.api);
  const ids = items
    .filter(({ content }) => 'trip' in content && content.trip.plannedDate < today)
    .map(({ id }) => id);
  await markNotificationsRead({ ids }, members.driver.api);
}

export async function seedMessages(estate: DemoEstate): Promise<void> {
  await seedDeliveryProofs(estate);
  await markPastTripNoticesRead(estate);
  for (const thread of THREADS) {
    await seedThread(estate, thread);
  }
}
