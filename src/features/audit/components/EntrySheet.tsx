import { Button, Row, RowGroup, Sheet } from '@/components';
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

/** Returns the screen of the entry's record or of its parent, unless its module is disabled. */
function useRecordRoute(entry: AuditEntry): RouteTarget | undefined {
  const { canNavigate } = useAppNavigation();
  const parent = findParentRecord(entry);
  const presentation = useEntityPresentation(entry.entity);
  const parentPresentation = useEntityPresentation(parent?.entity ?? entry.entity);
  const route =
    presentation.getRoute?.(entry.entityId) ??
    (parent && parentPresentation.getRoute?.(parent.recordId));
  return route && entry.action !== 'delete' && canNavigate(route[0]) ? route : undefined;
}

interface EntrySheetProps {
  entry: AuditEntry;
  hasHistoryButton: boolean;
  onClose(): void;
}

export function EntrySheet({ entry, hasHistoryButton, onClose }: EntrySheetProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { icon, color } = useEntityPresentation(entry.entity);
  const recordRoute = useRecordRoute(entry);
  const entityLabel = getEntityLabel(entry.entity);

  const openRoute = (route: RouteTarget) => {
    onClose();
    navigation.navigate(...route);
  };

  return (
    <Sheet isOpen onClose={onClose} title={describeEntry(entry, t)}>
      <RowGroup>
        <Row
          icon={icon}
          iconColor={color}
          title={getRecordLabel(entry, formatter) || entityLabel}
          subtitle={entityLabel}
          onPress={recordRoute && (() => openRoute(recordRoute))}
        />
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
