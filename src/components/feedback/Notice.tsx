import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '@/core/i18n';
import { useIsOffline } from '@/store';
import {
  type ColorName,
  getTint,
  type IconName,
  radius,
  spacing,
  useIsNarrowLayout,
  useTheme,
} from '@/theme';

import { useAnnouncement } from './use-announcement';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Inline, Stack } from '../layout/Stack';

interface NoticeProps {
  message: string;
  title?: string;
  color?: ColorName;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({
  message,
  title,
  color = 'error',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const backgroundColor = getTint(useTheme().colors[color]);
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(color === 'error' ? message : undefined);
  return (
    <Inline style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Stack gap="none" fills>
        <Stack accessible role="alert" aria-live="polite" gap="none">
          {title !== undefined && (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </Stack>
        {isNarrow && action && <Inline>{action}</Inline>}
      </Stack>
      {!isNarrow && action}
    </Inline>
  );
}

/** Explains, while offline, why an action that needs the server is disabled. */
export function OfflineNotice({ message }: { message?: string }) {
  const t = useTranslate();
  return (
    useIsOffline() && (
      <Notice
        color="warning"
        icon="cloud-offline-outline"
        message={message ?? t('sync.needsConnection')}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.input },
});
