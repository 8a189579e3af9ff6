import {
  ActionMenuItem,
  Chip,
  type ExportActionProps,
  IconButton,
  type RecordReference,
} from '@/components';
import { type ExtensionPoints, useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

import { serializeFilter } from './export-lists';

const CONTROLS = { iconButton: IconButton, chip: Chip, menuItem: ActionMenuItem };

export function ExportControl({
  variant,
  list,
  filter,
  hasLocalFilter,
  label,
}: ExportActionProps & { label?: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const Control = CONTROLS[variant];
  const params = {
    ...serializeFilter({ ...filter, hasLocalFilter: hasLocalFilter || undefined }),
    list,
  };
  return (
    <Control
      icon="share-outline"
      label={label ?? t('exports.title')}
      onPress={() => navigation.navigate('Export', params)}
    />
  );
}

export function AuditExportButton({ filter }: ExtensionPoints['auditLogAction']) {
  return <ExportControl variant="iconButton" list="audit" filter={filter} />;
}

export function RecordExportItem({ entity, recordId }: RecordReference) {
  const t = useTranslate();
  if (entity === 'device') {
    return (
      <ExportControl
        variant="menuItem"
        list="readings"
        filter={{ deviceId: recordId }}
        label={t('exports.deviceReadings')}
      />
    );
  }
  return (
    entity === 'trip' && (
      <ExportControl
        variant="menuItem"
        list="positions"
        filter={{ tripId: recordId }}
        label={t('exports.tripTrack')}
      />
    )
  );
}
