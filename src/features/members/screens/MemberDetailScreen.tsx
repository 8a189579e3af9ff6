import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  Button,
  CacheAge,
  Card,
  Inline,
  LoadingScreen,
  Notice,
  OfflineNotice,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionTitle,
  Skeleton,
  Stack,
  Text,
} from '@/components';
import type { Membership } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type QueryResult, useRecord } from '@/core/queries';

import { MemberAvatar, MemberStatusBadge } from '../components/MemberIdentity';
import { RolePicker } from '../components/RolePicker';
import { type MemberActions, useMemberActions } from '../hooks/use-member-actions';
import { getMemberName } from '../member-name';
import { membershipQuery } from '../members.api';

export function MemberDetailScreen() {
  const t = useTranslate();
  const result = useRecord(membershipQuery, useRouteParams<'MemberDetail'>().membershipId);
  return result.data ? (
    <MemberDetail member={result.data} result={result} />
  ) : (
    <LoadingScreen
      title={t('entities.membership')}
      result={result}
      skeleton={<Skeleton blockHeights={[110]} />}
    />
  );
}

function MemberDetail({ member, result }: { member: Membership; result: QueryResult<Membership> }) {
  const t = useTranslate();
  const actions = useMemberActions(member);
  return (
    <Screen
      title={t('entities.membership')}
      actions={
        <ActionMenu
          title={getMemberName(member)}
          record={{ entity: 'membership', recordId: member.id }}
        />
      }
    >
      <ScrollContent onRefresh={result.refetch}>
        <CacheAge result={result} />
        <MemberCard member={member} />
        <SectionTitle title={t('fields.membership.role')} />
        <RolePicker
          value={member.role}
          onChange={(role) => role !== member.role && actions.changeRole(role)}
          isDisabled={actions.isDisabled}
        />
      </ScrollContent>
      <ScreenFooter>
        <OfflineNotice />
        {actions.errorMessage !== undefined && <Notice message={actions.errorMessage} />}
        <StatusButtons member={member} actions={actions} />
      </ScreenFooter>
    </Screen>
  );
}

function MemberCard({ member }: { member: Membership }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const dateCaption =
    member.status === 'invited'
      ? t('members.invitedAge', {
          age: formatter.formatAge(member.invitedAt ?? member.createdAt, now),
        })
      : t('members.addedOn', {
          date: formatter.formatDate(formatter.toDate(member.createdAt), 'medium'),
        });

  return (
    <Card>
      <Inline gap="lg">
        <MemberAvatar member={member} size={56} />
        <Stack gap="none" fills>
          <Text role="heading" variant="heading" selectable>
            {getMemberName(member)}
          </Text>
          {member.userId !== null && (
            <Text variant="caption" color="textMuted" selectable>
              {member.email}
            </Text>
          )}
        </Stack>
      </Inline>
      <Inline wraps gap="sm" justify="space-between">
        <MemberStatusBadge status={member.status} />
        <Text variant="caption" color="textSubtle">
          {dateCaption}
        </Text>
      </Inline>
    </Card>
  );
}

function StatusButtons({ member, actions }: { member: Membership; actions: MemberActions }) {
  const t = useTranslate();
  const { isDisabled } = actions;
  switch (member.status) {
    case 'active':
      return (
        <Button
          variant="destructive"
          icon="person-remove-outline"
          label={t('members.deactivate')}
          isDisabled={isDisabled}
          onPress={actions.deactivateMember}
        />
      );
    case 'disabled':
      return (
        <Button
          icon="person-add-outline"
          label={t('members.reactivate')}
          isDisabled={isDisabled}
          onPress={actions.reactivateMember}
        />
      );
    case 'invited':
      return (
        <Inline wraps gap="sm">
          <Button
            variant="destructive"
            label={t('members.revoke')}
            isDisabled={isDisabled}
            onPress={actions.revokeInvitation}
            style={styles.button}
          />
          <Button
            icon="paper-plane-outline"
            label={t('members.resend')}
            isDisabled={isDisabled}
            onPress={actions.resendInvitation}
            style={styles.button}
          />
        </Inline>
      );
  }
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
