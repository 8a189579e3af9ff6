import { useState } from 'react';

import { ActionMenu, ActionMenuItem, Row, RowGroup, Sheet } from '@/components';
import type { Device } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { useArchiveActions } from '../hooks/use-archive-actions';
import { getMetricLabel } from '../metrics';

export function DeviceMenu({ device }: { device: Device }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { archiveDevice, restoreDevice } = useArchiveActions(device);
  const [isChoosingSeries, setIsChoosingSeries] = useState(false);
  const deviceId = device.id;

  const editSeries = (seriesId: string) => {
    setIsChoosingSeries(false);
    navigation.navigate('SeriesForm', { deviceId, seriesId });
  };

  return (
    <>
      <ActionMenu title={device.name} record={{ entity: 'device', recordId: deviceId }}>
        <ActionMenuItem
          icon="create-outline"
          label={t('actions.edit')}
          description={t('iot.editDescription')}
          onPress={() => navigation.navigate('EditDevice', { deviceId })}
        />
        {!device.archived && (
          <ActionMenuItem
            icon="key-outline"
            label={t('iot.setup.title')}
            description={t('iot.setup.description')}
            onPress={() => navigation.navigate('DeviceSetup', { deviceId })}
          />
        )}
        {device.series.length > 0 && (
          <ActionMenuItem
            icon="options-outline"
            label={t('iot.series.title')}
            description={t('iot.series.description')}
            onPress={() => setIsChoosingSeries(true)}
          />
        )}
        {device.archived ? (
          <ActionMenuItem
            icon="arrow-undo-outline"
            label={t('iot.restore')}
            onPress={restoreDevice}
          />
        ) : (
          <ActionMenuItem
            isDestructive
            icon="archive-outline"
            label={t('iot.archive')}
            onPress={archiveDevice}
          />
        )}
      </ActionMenu>
      <Sheet
        isOpen={isChoosingSeries}
        onClose={() => setIsChoosingSeries(false)}
        title={t('iot.series.title')}
      >
        <RowGroup>
          {device.series.map(({ id, metric, kind, unit }) => (
            <Row
              key={id}
              title={getMetricLabel(metric, t)}
              subtitle={joinDetails(t(`values.series.kind.${kind}`), unit)}
              onPress={() => editSeries(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
