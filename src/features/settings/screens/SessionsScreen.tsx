import { useEffect, useEffectEvent } from 'react';

import {
  Badge,
  Button,
  IconButton,
  OfflineNotice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Skeleton,
} from '@/components';
import type { Session } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { requestConfirmation, useUser } from '@/store';

import { revokeSession, sessionsQuery } from '../settings.api';

export function SessionsScreen() {
  const t = useTranslate();
  const result = useCollection(sessionsQuery, undefined);
  // No live event reports a sign-in, so the cached list may be outdated.
  const refetchOnMount = useEffectEvent(() => void result.refetch());
  useEffect(() => refetchOnMount(), []);

  return (
    <Screen title={t('sessions.title')} subtitle={useUser()?.email}>
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton rowCount={3} />}>
          {(sessions) => <SessionList sessions={sessions} refetch={result.refetch} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function SessionList({ sessions, refetch }: { sessions: Session[]; refetch(): Promise<unknown> }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const currentSession = sessions.find((session) => session.current);
  const otherSessions = sessions.filter((session) => !session.current);
  const revocation = useOnlineAction(
    (targets: Session[]) =>
      Promise.all(targets.map(({ id }) => revokeSession(id))).finally(refetch),
    { message: t('sessions.signedOut') },
  );
  const isDisabled = revocation.isRunning || revocation.isOffline;

  const getName = (session: Session) => session.deviceName ?? t('sessions.unnamedDevice');
  const formatDay = (instant: number) => formatter.formatDay(formatter.toDate(instant), today);
  const confirmRevocation = async (title: string, targets: Session[]) => {
    const message = t('sessions.signOutMessage');
    if (
      await requestConfirmation({
        title,
        message,
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      })
    ) {
      await revocation.run(targets);
    }
  };

  return (
    <>
      <SectionTitle title={t('sessions.thisDevice')} />
      {currentSession && (
        <RowGroup>
          <Row
            icon="phone-portrait-outline"
            title={getName(currentSession)}
            subtitle={t('sessions.signedInOn', { day: formatDay(currentSession.createdAt) })}
            badge={<Badge hasDot color="success" label={t('sessions.inUse')} />}
          />
        </RowGroup>
      )}
      <SectionTitle title={t('sessions.otherDevices')} />
      <RowGroup>
        {otherSessions.map((session) => (
          <Row
            key={session.id}
            icon="phone-portrait-outline"
            iconColor="transport"
            title={getName(session)}
            subtitle={[
              t('sessions.lastUsedOn', { day: formatDay(session.lastUsedAt) }),
              t('sessions.signedInOn', { day: formatDay(session.createdAt) }),
            ].join('\n')}
            trailing={
              <IconButton
                variant="destructive"
                icon="log-out-outline"
                label={t('sessions.signOutDevice', { name: getName(session) })}
                isDisabled={isDisabled}
                onPress={() =>
                  confirmRevocation(t('sessions.signOutTitle', { name: getName(session) }), [
                    session,
                  ])
                }
              />
            }
          />
        ))}
        {otherSessions.length === 0 && (
          <Row
            icon="shield-checkmark-outline"
            iconColor="textMuted"
            title={t('sessions.noOthersTitle')}
            subtitle={t('sessions.noOthersMessage')}
          />
        )}
      </RowGroup>
      {otherSessions.length > 0 && <OfflineNotice />}
      {otherSessions.length > 1 && (
        <Button
          variant="destructive"
          label={t('sessions.signOutOthers')}
          isDisabled={isDisabled}
          onPress={() => confirmRevocation(t('sessions.signOutOthersTitle'), otherSessions)}
        />
      )}
    </>
  );
}
