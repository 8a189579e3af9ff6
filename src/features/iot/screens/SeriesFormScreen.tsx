import { useController } from 'react-hook-form';

import {
  Button,
  FormLoader,
  FormScreen,
  Row,
  RowGroup,
  SectionTitle,
  TextField,
} from '@/components';
import {
  ApiError,
  deleteSeries,
  type Series,
  type SeriesChanges,
  SeriesKind,
  updateSeries,
} from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { requestConfirmation } from '@/store';

import { deviceQuery } from '../devices.api';
import { seriesSchema } from '../devices.schema';
import { getMetricLabel } from '../metrics';

const KIND_ICONS = {
  gauge: 'analytics-outline',
  counter: 'bar-chart-outline',
  state: 'power-outline',
} as const;

const MISSING_SERIES_ERROR = new ApiError(
  { status: 404, code: 'not_found', fieldErrors: [] },
  'seriesId is not a series of deviceId',
);

export function SeriesFormScreen() {
  const t = useTranslate();
  const { deviceId, seriesId } = useRouteParams<'SeriesForm'>();
  const { data: device, error, ...result } = useRecord(deviceQuery, deviceId);
  const series = device?.series.find(({ id }) => id === seriesId);
  return (
    <FormLoader
      title={t('entities.series')}
      result={{ ...result, data: series, error: device && !series ? MISSING_SERIES_ERROR : error }}
    >
      {(loadedSeries) => <SeriesForm series={loadedSeries} deviceName={device?.name} />}
    </FormLoader>
  );
}

function SeriesForm({ series, deviceName }: { series: Series; deviceName?: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const update = useOnlineAction((changes: SeriesChanges) => updateSeries(series.id, changes), {
    topics: ['series'],
    message: t('iot.series.saved'),
  });
  const deletion = useOnlineAction(() => deleteSeries(series.id), {
    topics: ['series', 'alert'],
    message: t('iot.series.deleted'),
  });
  const form = useAppForm({
    schema: seriesSchema,
    defaultValues: { kind: series.kind, unit: series.unit },
    onSubmit: (_, changes) => update.submit(changes),
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const title = getMetricLabel(series.metric, t);

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('iot.series.deleteTitle', { name: title }),
      message: t('iot.series.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // A form with edits would ask before it closes.
    form.reset();
    if (await deletion.run()) {
      navigation.goBack();
    }
  };

  return (
    <FormScreen requiresConnection form={form} title={title} subtitle={deviceName}>
      <SectionTitle title={t('fields.series.kind')} />
      <RowGroup>
        {Object.values(SeriesKind).map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            iconColor="sensor"
            title={t(`values.series.kind.${kind}`)}
            subtitle={t(`iot.series.kinds.${kind}`)}
            isSelected={kindField.value === kind}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
      </RowGroup>
      <TextField
        control={form.control}
        name="unit"
        label={t('fields.series.unit')}
        hint={t('iot.series.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('iot.series.delete')}
        isBusy={deletion.isRunning}
        isDisabled={deletion.isOffline}
        onPress={confirmDeletion}
      />
    </FormScreen>
  );
}
