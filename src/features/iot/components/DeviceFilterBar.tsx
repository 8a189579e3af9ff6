import { Chip, ChipBar, ExportAction, FilterChip } from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { listTypeOptions } from '../device-appearance';
import type { DeviceFilter } from '../device-list';

interface DeviceFilterBarProps {
  filter: DeviceFilter;
  search: string;
  onChange(filter: DeviceFilter): void;
  alertingCount: number;
  offlineCount: number;
}

export function DeviceFilterBar({
  filter,
  search,
  onChange,
  alertingCount,
  offlineCount,
}: DeviceFilterBarProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const renderViewChip = (view: DeviceFilter['view'], count = 0) => (
    <Chip
      label={joinDetails(t(`iot.views.${view}`), count > 0 && formatter.formatNumber(count))}
      isSelected={filter.view === view}
      onPress={() => onChange({ ...filter, view })}
    />
  );

  return (
    <ChipBar>
      {renderViewChip('all')}
      {renderViewChip('alerts', alertingCount)}
      {renderViewChip('offline', offlineCount)}
      <FilterChip
        label={t('fields.device.type')}
        anyLabel={t('iot.anyType')}
        options={listTypeOptions(t)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {renderViewChip('archived')}
      <Chip
        icon="time-outline"
        label={t('iot.alerts.history')}
        onPress={() => navigation.navigate('Alerts', { view: 'history' })}
      />
      <ExportAction
        variant="chip"
        list="devices"
        filter={{
          search,
          type: filter.type ?? undefined,
          status: filter.view === 'offline' ? 'offline' : undefined,
          hasAlert: filter.view === 'alerts' || undefined,
          archived: filter.view === 'archived' || undefined,
        }}
      />
    </ChipBar>
  );
}
