import { openAsBlob } from 'node:fs';
import path from 'node:path';

import {
  type AttachmentForm,
  listTrips,
  type RequestOptions,
  type Trip,
  uploadAttachment,
} from '@/core/api';

import type { DemoEstate } from './estate';
import type { Member } from '../services/accounts';

/** Illustrations that stand in for photos. */
export type DemoPhoto = 'trellis.jpg' | 'grapes.jpg' | 'pallet.jpg' | 'signature.png';

export function getDemoPhotoPath(photo: DemoPhoto): string {
  return path.join(__dirname, 'messages-images', photo);
}

export function buildBackdatedRequest({ api }: Member, occurredAt: number): RequestOptions {
  return { ...api, headers: { ...api.headers, 'X-Occurred-At': String(occurredAt) } };
}

export async function uploadDemoPhoto(
  photo: DemoPhoto,
  fields: Omit<AttachmentForm, 'file'>,
  options: RequestOptions,
): Promise<void> {
  await uploadAttachment({ ...fields, file: await openAsBlob(getDemoPhotoPath(photo)) }, options);
}

/** Returns the newest completed trip of the `driver` login. */
export async function findLatestDelivery({ members }: DemoEstate): Promise<Trip> {
  const [trip] = (
    await listTrips({ status: 'completed', descending: true, limit: 1 }, members.driver.api)
  ).items;
  if (!trip) {
    throw new Error('the demo driver has no completed trip');
  }
  return trip;
}

export async function seedDeliveryProofs(estate: DemoEstate): Promise<void> {
  for (const stop of (await findLatestDelivery(estate)).stops.slice(0, 2)) {
    const target = { targetType: 'stop', targetId: stop.id } as const;
    const request = buildBackdatedRequest(estate.members.driver, stop.completedAt ?? Date.now());
    await uploadDemoPhoto('pallet.jpg', target, request);
    await uploadDemoPhoto('signature.png', { ...target, kind: 'signature' }, request);
  }
}
