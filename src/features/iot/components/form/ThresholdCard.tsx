import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Card,
  FieldPair,
  IconButton,
  Inline,
  NumberField,
  SegmentedControl,
  Stack,
  Text,
  TextField,
} from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import type { DeviceControl, DeviceFormInput } from '../../devices.schema';
import { getMetricLabel, isMachineState } from '../../metrics';

interface ThresholdFieldProps {
  control: DeviceControl;
  index: number;
}

interface ThresholdCardProps extends ThresholdFieldProps {
  threshold: DeviceFormInput['thresholds'][number];
  onRemove(): void;
}

export function ThresholdCard({
  control,
  index,
  threshold: { metric, unit, isCustom },
  onRemove,
}: ThresholdCardProps) {
  const t = useTranslate();
  const title = isCustom ? t('iot.form.otherMetric') : getMetricLabel(metric, t);
  const renderLimitField = (limit: 'min' | 'max') => (
    <NumberField
      allowsNegative
      control={control}
      name={`thresholds.${index}.${limit}`}
      label={t(`iot.form.${limit}`)}
      aria-label={`${title}: ${t(`iot.form.${limit}`)}`}
      suffix={unit}
    />
  );

  return (
    <Card style={styles.card}>
      <Inline style={styles.header}>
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
      {isCustom && <CustomMetricFields control={control} index={index} />}
      {isMachineState(metric) && !isCustom ? (
        <AlertingStateField control={control} index={index} />
      ) : (
        <FieldPair minWidth={110}>
          {renderLimitField('min')}
          {renderLimitField('max')}
        </FieldPair>
      )}
    </Card>
  );
}

function CustomMetricFields({ control, index }: ThresholdFieldProps) {
  const t = useTranslate();
  return (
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
  );
}

/** A minimum of 1 alerts on a stopped machine, and a maximum of 0 on a running one. */
function AlertingStateField({ control, index }: ThresholdFieldProps) {
  const t = useTranslate();
  const { field: minField } = useController({ control, name: `thresholds.${index}.min` });
  const { field: maxField } = useController({ control, name: `thresholds.${index}.max` });
  const selectState = (state: 'stopped' | 'running') => {
    minField.onChange(state === 'stopped' ? '1' : '');
    maxField.onChange(state === 'running' ? '0' : '');
  };
  return (
    <SegmentedControl
      options={[
        { value: 'stopped', label: t('iot.form.whenStopped') },
        { value: 'running', label: t('iot.form.whenRunning') },
      ]}
      value={maxField.value === '0' ? 'running' : 'stopped'}
      onChange={selectState}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
});
