import { randomUUID } from 'node:crypto';

import type { Membership, Session } from '@/core/api';

import { buildIdentity } from './identity';

export function buildMembership(fields: Partial<Membership> = {}): Membership {
  return {
    ...buildIdentity(),
    userId: randomUUID(),
    name: 'Rui Santos',
    email: 'rui@example.com',
    role: 'field',
    status: 'active',
    invitedAt: null,
    deleted: false,
    ...fields,
  };
}

export function buildSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    deviceName: 'Pixel 9',
    createdAt: Date.now(),
    lastUsedAt: Date.now(),
    current: false,
    ...fields,
  };
}
