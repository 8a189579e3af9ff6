import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  FieldMessage,
  FieldPair,
  Icon,
  NumberField,
  OptionSheet,
  Row,
  RowGroup,
  SectionTitle,
  Stack,
  TextField,
} from '@/components';
import type { Plot } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { formatArea, PlotThumbnail, usePlotOptions, usePlots } from '@/features/vineyard';
import { spacing } from '@/theme';

import { buildPlotFields, findStageOn } from './spray-drafts';
import { useRecentSprays } from './sprays.api';
import type { SprayControl } from './sprays.schema';
import { FirstPlotButton } from '../components/PlotField';

export function SprayedPlotFields({ control }: { control: SprayControl }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const plots = usePlots();
  const plotOptions = usePlotOptions();
  const recentSprays = useRecentSprays();
  const [isChoosing, setIsChoosing] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name: 'plots' });
  const errors = useFormState({ control }).errors.plots;
  const selectedIds = fields.map(({ plotId }) => plotId);

  const addPlots = (isAdded: (plot: Plot) => boolean) =>
    append(
      [...plots.values()]
        .filter((plot) => isAdded(plot) && !selectedIds.includes(plot.id))
        .map((plot) => buildPlotFields(plot, null, recentSprays, formatter)),
      { shouldFocus: false },
    );
  const togglePlot = (plotId: string) =>
    selectedIds.includes(plotId)
      ? remove(selectedIds.indexOf(plotId))
      : addPlots(({ id }) => id === plotId);

  return (
    <>
      <SectionTitle title={t('fields.spray.plots')} />
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({ id, plotId }, index) => (
            <PlotEntry
              key={id}
              control={control}
              index={index}
              plot={plots.get(plotId)}
              hasError={errors?.[index] !== undefined}
            />
          ))}
        </RowGroup>
      )}
      <Stack gap="xs">
        {plots.size > 0 && (
          <Button
            variant="secondary"
            icon="add"
            label={t('sprays.choosePlots')}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <FirstPlotButton />
        <FieldMessage error={errors?.root?.message ?? errors?.message} />
      </Stack>
      <OptionSheet
        isMultiple
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('fields.spray.plots')}
        options={plotOptions}
        selectedValues={selectedIds}
        onSelect={togglePlot}
        footer={
          plots.size > 1 && (
            <Button
              variant="text"
              label={t('tasks.selectAllPlots')}
              onPress={() => addPlots(() => true)}
            />
          )
        }
      />
    </>
  );
}

interface PlotEntryProps {
  control: SprayControl;
  index: number;
  /** Undefined for an archived plot. */
  plot: Plot | undefined;
  hasError: boolean;
}

/** Shows the prefilled values of one plot, and their fields when expanded. */
function PlotEntry({ control, index, plot, hasError }: PlotEntryProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [entry, date] = useWatch({ control, name: [`plots.${index}`, 'date'] });
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  // The watched entry disappears one render before its row does.
  if (!entry) {
    return null;
  }
  const areaHa = formatter.parseNumber(entry.areaHa);
  const observedStage = String(findStageOn(plot, date) ?? '');
  const stage = entry.bbch || observedStage;

  return (
    <>
      <Row
        icon="leaf-outline"
        leading={plot && <PlotThumbnail plot={plot} size={40} />}
        title={entry.plotName}
        subtitle={joinDetails(
          areaHa !== null && formatArea(areaHa, formatter),
          stage && `BBCH ${stage}`,
          entry.parcelReference,
        )}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack style={styles.fields}>
          <FieldPair minWidth={130}>
            <NumberField
              control={control}
              name={`plots.${index}.areaHa`}
              label={t('sprays.treatedArea')}
              suffix="ha"
            />
            <NumberField
              control={control}
              name={`plots.${index}.bbch`}
              label={t('sprays.stage')}
              placeholder={observedStage}
              keyboardType="number-pad"
            />
          </FieldPair>
          <TextField
            control={control}
            name={`plots.${index}.parcelReference`}
            label={t('sprays.parcelReference')}
            hint={t('sprays.parcelHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.lg, paddingTop: 0 } });
