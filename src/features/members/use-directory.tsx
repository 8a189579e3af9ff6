import { useMemo } from 'react';

import { Avatar, type Option } from '@/components';
import { type DirectoryEntry, listDirectory, type Role } from '@/core/api';
import { compareNames } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { defineCollectionQuery, useCollection } from '@/core/queries';

const directoryQuery = defineCollectionQuery<DirectoryEntry>({
  name: 'directory',
  permission: 'read_directory',
  topics: ['membership', 'user'],
  prefetch: [undefined],
  fetchPage: (_, page, options) => listDirectory(page, options),
  compareRecords: (left, right) => compareNames(left.name, right.name),
});

/** Returns the company's members by membership id, in name order. */
export function useDirectory(): Map<string, DirectoryEntry> {
  const { data } = useCollection(directoryQuery, undefined);
  return useMemo(() => new Map(data?.map((member) => [member.id, member])), [data]);
}

/** Returns the assignable members with one of `roles`, and always the one with `selectedId`. */
export function useMemberOptions(roles: Role[], selectedId?: string | null): Option<string>[] {
  const t = useTranslate();
  return [...useDirectory().values()]
    .filter(
      ({ id, role, status }) =>
        id === selectedId || (roles.includes(role) && status !== 'disabled'),
    )
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`roles.${role}`),
      leading: <Avatar name={name} />,
    }));
}
