import { type AuditEntry, listAuditEntries, type ListAuditEntriesParams } from '@/core/api';
import { definePagedQuery } from '@/core/queries';

export const auditEntriesQuery = definePagedQuery<AuditEntry, ListAuditEntriesParams>({
  name: 'auditLog',
  permission: 'read_audit',
  topics: 'all',
  shouldPersist: (filter) => Object.values(filter).every((value) => value === undefined),
  fetchPage: (filter, page, options) => listAuditEntries({ ...filter, ...page }, options),
});
