import { Button, type RecordReference, Row, RowGroup, Sheet } from '@/components';
import type { AuditEntry } from '@/core/api';
import { type RouteTarget, useAppNavigation, useEntityPresentation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { ActorAvatar } from './ActorAvatar';
import { ChangeList } from './ChangeList';
import {
  formatInstant,
  getActorName,
  getEntityLabel,
  getRecordLabel,
} from '../presentation/labels';
import { findParentRecord } from '../presentation/parent-record';
import { describeEntry } from '../presentation/sentence';

interface EntrySheetProps {
  entry: AuditEntry;
  hasHistoryButton: boolean;
  onClose(): void;
}

export function EntrySheet({ entry, hasHistoryButton, onClose }: EntrySheetProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const recordLabel = getRecordLabel(entry, formatter);
  const parent = findParentRecord(entry, formatter);

  const openRoute = (route: RouteTarget) => {
    onClose();
    navigation.navigate(...route);
  };

  return (
    <Sheet isOpen onClose={onClose} title={describeEntry(entry, t)}>
      <RowGroup>
        {recordLabel !== parent?.name && (
          <RecordRow
            entity={entry.entity}
            recordId={entry.entityId}
            name={recordLabel}
            onOpen={entry.action === 'delete' ? undefined : openRoute}
          />
        )}
        {parent && <RecordRow {...parent} onOpen={openRoute} />}
        <Row
          leading={<ActorAvatar entry={entry} size={40} />}
          title={getActorName(entry)}
          subtitle={formatInstant(entry.occurredAt, formatter)}
        />
        {entry.madeOffline && (
          <Row
            icon="cloud-offline-outline"
            iconColor="warning"
            title={t('audit.madeOffline')}
            subtitle={t('audit.receivedAt', { time: formatInstant(entry.at, formatter) })}
          />
        )}
      </RowGroup>
      <ChangeList entry={entry} />
      {hasHistoryButton && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('audit.showHistory')}
          onPress={() =>
            openRoute(['RecordHistory', { entity: entry.entity, recordId: entry.entityId }])
          }
        />
      )}
    </Sheet>
  );
}

interface RecordRowProps extends RecordReference {
  name: string;
  onOpen?(route: RouteTarget): void;
}

/** Opens the record's screen, if it has one and its module is enabled. */
function RecordRow({ entity, recordId, name, onOpen }: RecordRowProps) {
  const { canNavigate } = useAppNavigation();
  const { icon, color, getRoute } = useEntityPresentation(entity);
  const route = getRoute?.(recordId);
  const entityLabel = getEntityLabel(entity);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={name || entityLabel}
      subtitle={entityLabel}
      onPress={onOpen && route && canNavigate(route[0]) ? () => onOpen(route) : undefined}
    />
  );
}
