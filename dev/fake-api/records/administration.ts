import { randomUUID } from 'node:crypto';

import type { AuditEntry, Membership, Session } from '@/core/api';

import { COMPANY_ID, USER_ID } from './accounts';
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

export function buildAuditEntry({ names, ...fields }: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    userId: USER_ID,
    entity: 'customer',
    entityId: randomUUID(),
    label: 'Adega Central',
    action: 'update',
    diff: {},
    at: Date.now(),
    occurredAt: Date.now(),
    madeOffline: false,
    names: { [USER_ID]: 'Marta Costa', ...names },
    ...fields,
  };
}
