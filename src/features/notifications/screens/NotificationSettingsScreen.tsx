import { StyleSheet } from 'react-native';

import {
  CheckMark,
  EmptyState,
  Inline,
  OfflineNotice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Spinner,
  Text,
  Touchable,
} from '@/components';
import { type NotificationPreference, updateNotificationPreference } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useValueQuery } from '@/core/queries';
import { useCompany } from '@/core/session';
import { useUser } from '@/store';
import { sizes, spacing, useFontScale } from '@/theme';

import { KIND_APPEARANCE, KIND_GROUPS } from '../notification-kinds';
import { preferencesQuery } from '../notifications.api';

const CHANNELS = ['inbox', 'email'] as const;
const COLUMN_WIDTH = 52;

export function NotificationSettingsScreen() {
  const t = useTranslate();
  const email = useUser()?.email ?? '';
  const result = useValueQuery(preferencesQuery, undefined);
  return (
    <Screen title={t('notificationSettings.title')} subtitle={useCompany().name}>
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result}>
          {(preferences) =>
            preferences.length === 0 ? (
              <EmptyState
                icon="notifications-off-outline"
                title={t('notificationSettings.emptyTitle')}
                message={t('notificationSettings.emptyMessage')}
              />
            ) : (
              <>
                <OfflineNotice />
                {KIND_GROUPS.map((group) => (
                  <PreferenceGroup
                    key={group}
                    title={t(`notificationSettings.groups.${group}`)}
                    preferences={preferences.filter(
                      ({ kind }) => KIND_APPEARANCE[kind].group === group,
                    )}
                  />
                ))}
                <Text variant="caption" color="textSubtle">
                  {t('notificationSettings.emailHint', { email })}
                </Text>
              </>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

interface PreferenceGroupProps {
  title: string;
  preferences: NotificationPreference[];
}

function PreferenceGroup({ title, preferences }: PreferenceGroupProps) {
  const t = useTranslate();
  const minHeight = sizes.touchTarget * useFontScale();
  if (preferences.length === 0) {
    return null;
  }
  const columnTitles = (
    <Inline aria-hidden gap="none" style={[styles.columnTitles, { minHeight }]}>
      {CHANNELS.map((channel) => (
        <Text
          key={channel}
          variant="label"
          color="textSubtle"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.column}
        >
          {t(`notificationSettings.channels.${channel}`)}
        </Text>
      ))}
    </Inline>
  );
  return (
    <>
      <SectionTitle title={title} action={columnTitles} />
      <RowGroup>
        {preferences.map((preference) => (
          <Row
            key={preference.kind}
            title={t(`notificationSettings.kinds.${preference.kind}.title`)}
            subtitle={t(`notificationSettings.kinds.${preference.kind}.description`)}
            trailing={
              <Inline gap="none" style={styles.toggles}>
                {CHANNELS.map((channel) => (
                  <ChannelToggle key={channel} preference={preference} channel={channel} />
                ))}
              </Inline>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ChannelToggleProps {
  preference: NotificationPreference;
  channel: (typeof CHANNELS)[number];
}

function ChannelToggle({ preference, channel }: ChannelToggleProps) {
  const t = useTranslate();
  const { kind, [channel]: isEnabled } = preference;
  const toggle = useOnlineAction(
    () => updateNotificationPreference(kind, { [channel]: !isEnabled }),
    { topics: ['inbox'] },
  );
  const kindTitle = t(`notificationSettings.kinds.${kind}.title`);
  const channelTitle = t(`notificationSettings.channels.${channel}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isEnabled}
      aria-label={`${kindTitle}: ${channelTitle}`}
      disabled={toggle.isOffline || toggle.isRunning}
      onPress={toggle.run}
      style={[styles.column, styles.toggle, toggle.isOffline && styles.disabled]}
    >
      {toggle.isRunning ? <Spinner /> : <CheckMark isChecked={isEnabled} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  columnTitles: { paddingRight: spacing.sm },
  column: { width: COLUMN_WIDTH },
  toggles: { marginRight: -spacing.sm },
  toggle: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
  disabled: { opacity: 0.5 },
});
