import { useState } from 'react';

import {
  Badge,
  Button,
  ChipBar,
  EmptyState,
  ExportAction,
  FilterChip,
  IconButton,
  RecordList,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  useHeaderSearch,
} from '@/components';
import { type Membership, MembershipStatus, type Role } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { useCompany } from '@/core/session';

import { MemberAvatar, MemberStatusBadge } from '../components/MemberIdentity';
import { useRoleOptions } from '../components/RolePicker';
import { getMemberName } from '../member-name';
import { membershipsQuery } from '../members.api';

interface MemberFilter {
  role: Role | null;
  status: MembershipStatus | null;
}

const NO_FILTER: MemberFilter = { role: null, status: null };

function matchesFilter(member: Membership, { role, status }: MemberFilter): boolean {
  return (!role || member.role === role) && (!status || member.status === status);
}

export function MemberListScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const result = useCollection(membershipsQuery, undefined);
  const search = useHeaderSearch(t('members.search'));
  const [filter, setFilter] = useState(NO_FILTER);
  const members = result.data;
  const onlyMember = members?.length === 1 ? members[0] : undefined;
  const activeCount = members?.filter(({ status }) => status === 'active').length ?? 0;

  const inviteMember = () => navigation.navigate('InviteMember');
  const clearFilters = () => {
    search.clear();
    setFilter(NO_FILTER);
  };
  const invitationPrompt = (
    <EmptyState
      icon="person-add-outline"
      color="ripening"
      title={t('members.emptyTitle')}
      message={t('members.emptyMessage')}
    >
      <Button icon="add" label={t('members.invite')} onPress={inviteMember} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('members.title')}
      subtitle={members && t('members.activeCount', { count: activeCount })}
      actions={
        !onlyMember && (
          <>
            {search.button}
            <ExportAction
              variant="iconButton"
              list="memberships"
              filter={{ role: filter.role ?? undefined, status: filter.status ?? undefined }}
              hasLocalFilter={search.text !== ''}
            />
            <IconButton
              variant="primary"
              icon="add"
              label={t('members.invite')}
              onPress={inviteMember}
            />
          </>
        )
      }
      toolbar={
        !onlyMember && (
          <>
            {search.field}
            <MemberFilters filter={filter} onChange={setFilter} />
          </>
        )
      }
    >
      {onlyMember ? (
        <ScrollContent onRefresh={result.refetch}>
          <RowGroup>
            <MemberRow member={onlyMember} />
          </RowGroup>
          {invitationPrompt}
        </ScrollContent>
      ) : (
        <RecordList
          result={result}
          items={members?.filter(
            (member) =>
              matchesFilter(member, filter) &&
              matchesSearch(search.text, [member.name, member.email]),
          )}
          getSection={({ status }) => ({ title: t(`members.sections.${status}`) })}
          activeFilter={{ search: search.text, onClear: clearFilters }}
          renderItem={(member) => <MemberRow member={member} />}
          emptyState={invitationPrompt}
        />
      )}
    </Screen>
  );
}

function MemberFilters({
  filter,
  onChange,
}: {
  filter: MemberFilter;
  onChange(filter: MemberFilter): void;
}) {
  const t = useTranslate();
  const statusOptions = Object.values(MembershipStatus).map((status) => ({
    value: status,
    label: t(`values.membership.status.${status}`),
  }));
  return (
    <ChipBar>
      <FilterChip
        label={t('fields.membership.role')}
        anyLabel={t('members.anyRole')}
        options={useRoleOptions()}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      <FilterChip
        label={t('fields.membership.status')}
        anyLabel={t('members.anyStatus')}
        options={statusOptions}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </ChipBar>
  );
}

function MemberRow({ member }: { member: Membership }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isSelf = useCompany().membershipId === member.id;
  return (
    <Row
      title={getMemberName(member)}
      subtitle={t(`roles.${member.role}`)}
      leading={<MemberAvatar member={member} />}
      trailing={null}
      badge={
        isSelf ? (
          <Badge color="transport" label={t('members.you')} />
        ) : (
          <MemberStatusBadge status={member.status} />
        )
      }
      onPress={() => navigation.navigate('MemberDetail', { membershipId: member.id })}
    />
  );
}
