import { useController } from 'react-hook-form';

import {
  FormLoader,
  FormScreen,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  TextField,
} from '@/components';
import { type Series, type SeriesChanges, SeriesKind, updateSeries } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { deviceQuery } from '../devices.api';
import { seriesSchema } from '../devices.schema';
import { getMetricLabel } from '../metrics';

const KIND_ICONS = {
  gauge: 'analytics-outline',
  counter: 'bar-chart-outline',
  state: 'power-outline',
} as const;

export function SeriesFormScreen() {
  const t = useTranslate();
  const { deviceId, seriesId } = useRouteParams<'SeriesForm'>();
  const result = useRecord(deviceQuery, deviceId);
  return (
    <FormLoader title={t('iot.series.title')} result={result}>
      {(device) => {
        const series = device.series.find(({ id }) => id === seriesId);
        return series ? (
          <SeriesForm series={series} deviceName={device.name} />
        ) : (
          <Screen title={t('iot.series.title')}>
            <ScrollContent>
              <Notice message={t('errors.not_found')} />
            </ScrollContent>
          </Screen>
        );
      }}
    </FormLoader>
  );
}

function SeriesForm({ series, deviceName }: { series: Series; deviceName: string }) {
  const t = useTranslate();
  const update = useOnlineAction((changes: SeriesChanges) => updateSeries(series.id, changes), {
    topics: ['series'],
    message: t('iot.series.saved'),
  });
  const form = useAppForm({
    schema: seriesSchema,
    defaultValues: { kind: series.kind, unit: series.unit },
    onSubmit: (_, changes) => update.submit(changes),
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  return (
    <FormScreen
      requiresConnection
      form={form}
      title={getMetricLabel(series.metric, t)}
      subtitle={deviceName}
    >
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
    </FormScreen>
  );
}
