import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Inline, Stack, Text } from '@/components';
import type { AuditEntry } from '@/core/api';
import { useEntityPresentation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing, useIsNarrowLayout } from '@/theme';

import { ActorAvatar } from './ActorAvatar';
import { ChangeList } from './ChangeList';
import { getRecordLabel } from '../presentation/labels';
import { findParentRecord, type ParentRecord } from '../presentation/parent-record';
import { describeEntry } from '../presentation/sentence';

interface EntryCardProps {
  entry: AuditEntry;
  onPress(entry: AuditEntry): void;
}

export const EntryCard = memo(function EntryCard({ entry, onPress }: EntryCardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const recordLabel = getRecordLabel(entry, formatter);
  const parent = findParentRecord(entry, formatter);
  const time = formatter.formatTime(entry.at);
  const isNarrow = useIsNarrowLayout();

  return (
    <Card onPress={() => onPress(entry)} style={styles.card}>
      <Inline>
        <ActorAvatar entry={entry} />
        <Stack gap="none" fills>
          <Text variant="rowTitle">{describeEntry(entry, t)}</Text>
          <Text variant="caption" color="textSubtle">
            {joinDetails(recordLabel, time)}
          </Text>
          {parent && !parent.isInLabel && <ParentLabel {...parent} />}
        </Stack>
        {!isNarrow && <EntryMark entry={entry} />}
      </Inline>
      {isNarrow && entry.madeOffline && (
        <Inline>
          <EntryMark entry={entry} />
        </Inline>
      )}
      {entry.action === 'update' && <ChangeList entry={entry} isSummary />}
    </Card>
  );
});

function ParentLabel({ entity, name }: ParentRecord) {
  const { icon, color } = useEntityPresentation(entity);
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color="textSubtle" numberOfLines={2} style={styles.parentName}>
        {name}
      </Text>
    </Inline>
  );
}

function EntryMark({ entry }: { entry: AuditEntry }) {
  const t = useTranslate();
  if (entry.madeOffline) {
    return <Badge color="warning" label={t('audit.madeOffline')} />;
  }
  switch (entry.action) {
    case 'create':
      return <Badge color="success" label={t('audit.created')} />;
    case 'delete':
      return <Badge color="error" label={t('audit.removed')} />;
    case 'update':
      return <Icon name="chevron-forward" size={18} color="textMuted" />;
  }
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  parentName: { flexShrink: 1 },
});
