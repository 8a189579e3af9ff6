import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button, OptionSheet, SectionTitle, Text } from '@/components';
import type { Series } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { ThresholdCard } from './ThresholdCard';
import { metricSuggestionsQuery } from '../../devices.api';
import type { DeviceControl } from '../../devices.schema';
import { findByMetric, getMetricLabel, isMachineState, listLikelyMetrics } from '../../metrics';

/** The initial name of a metric that the user types. */
const CUSTOM_METRIC = '';

export function ThresholdFields({ control, series }: { control: DeviceControl; series: Series[] }) {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray({ control, name: 'thresholds' });
  const [type, thresholds] = useWatch({ control, name: ['type', 'thresholds'] });
  const { data: suggestions = [] } = useValueQuery(metricSuggestionsQuery, undefined);
  const [isChoosingMetric, setIsChoosingMetric] = useState(false);

  const availableMetrics = listLikelyMetrics(type, series, suggestions).filter(
    ({ metric }) => !findByMetric(thresholds, metric),
  );
  const addThreshold = (metric: string) =>
    append(
      {
        metric,
        unit: findByMetric(availableMetrics, metric)?.unit ?? '',
        min: isMachineState(metric) ? '1' : '',
        max: '',
        isCustom: metric === CUSTOM_METRIC,
      },
      { shouldFocus: false },
    );

  return (
    <>
      <SectionTitle title={t('fields.device.thresholds')} />
      <Text variant="caption" color="textSubtle">
        {t('iot.form.thresholdsHint')}
      </Text>
      {fields.map((field, index) => (
        <ThresholdCard
          key={field.id}
          control={control}
          index={index}
          threshold={thresholds[index] ?? field}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('iot.form.addThreshold')}
        onPress={() => setIsChoosingMetric(true)}
      />
      <OptionSheet
        isOpen={isChoosingMetric}
        onClose={() => setIsChoosingMetric(false)}
        title={t('fields.alert.metric')}
        options={[
          ...availableMetrics.map(({ metric, unit }) => ({
            value: metric,
            label: getMetricLabel(metric, t),
            description: unit,
          })),
          { value: CUSTOM_METRIC, label: t('iot.form.otherMetric') },
        ]}
        selectedValues={[]}
        onSelect={addThreshold}
      />
    </>
  );
}
