import { getMembership, listMemberships, type Membership } from '@/core/api';
import { compareNames } from '@/core/format';
import { defineCollectionQuery, defineRecordQuery } from '@/core/queries';

const STATUS_RANKS = { invited: 0, active: 1, disabled: 2 };

export const membershipsQuery = defineCollectionQuery<Membership>({
  name: 'memberships',
  entity: 'membership',
  permission: 'manage_members',
  topics: ['user'],
  fetchPage: (_, page, options) => listMemberships(page, options),
  compareRecords: (left, right) =>
    STATUS_RANKS[left.status] - STATUS_RANKS[right.status] || compareNames(left.name, right.name),
});

export const membershipQuery = defineRecordQuery<Membership>({
  name: 'membership',
  entity: 'membership',
  permission: 'manage_members',
  topics: ['user'],
  fetch: getMembership,
});
