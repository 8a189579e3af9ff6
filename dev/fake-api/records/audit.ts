import { randomUUID } from 'node:crypto';

import type { AuditEntry } from '@/core/api';

import { COMPANY_ID, USER_ID } from './accounts';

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
    parentEntity: null,
    parentId: null,
    units: {},
    at: Date.now(),
    occurredAt: Date.now(),
    madeOffline: false,
    names: { [USER_ID]: 'Marta Costa', ...names },
    ...fields,
  };
}
