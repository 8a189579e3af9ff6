import { useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  IconButton,
  Inline,
  NumberField,
  OptionSheet,
  SectionTitle,
  Stack,
  Text,
  TextField,
} from '@/components';
import type { Series } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { spacing } from '@/theme';

import { metricSuggestionsQuery } from '../../devices.api';
import type { DeviceFormInput, DeviceFormValues } from '../../devices.schema';
import { findByMetric, getMetricLabel, listLikelyMetrics } from '../../metrics';

type DeviceControl = Control<DeviceFormInput, unknown, DeviceFormValues>;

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
        min: '',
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

interface ThresholdCardProps {
  control: DeviceControl;
  index: number;
  threshold: DeviceFormInput['thresholds'][number];
  onRemove(): void;
}

function ThresholdCard({
  control,
  index,
  threshold: { metric, unit, isCustom },
  onRemove,
}: ThresholdCardProps) {
  const t = useTranslate();
  const title = isCustom ? t('iot.form.otherMetric') : getMetricLabel(metric, t);
  return (
    <Card style={{ paddingTop: spacing.xs, gap: spacing.sm }}>
      <Inline style={{ marginRight: -spacing.md }}>
        <Stack fills>
          <Text variant="rowTitle">{title}</Text>
        </Stack>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('iot.form.removeThreshold', { metric: title })}
          onPress={onRemove}
        />
      </Inline>
      {isCustom && (
        <>
          <TextField
            control={control}
            name={`thresholds.${index}.metric`}
            label={t('iot.form.metricName')}
            hint={t('iot.form.metricNameHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name={`thresholds.${index}.unit`}
            label={t('fields.series.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <Inline gap="sm" align="flex-start">
        {(['min', 'max'] as const).map((limit) => (
          <Stack key={limit} fills>
            <NumberField
              allowsNegative
              control={control}
              name={`thresholds.${index}.${limit}`}
              label={t(`iot.form.${limit}`)}
              aria-label={`${title}: ${t(`iot.form.${limit}`)}`}
              suffix={unit}
            />
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
