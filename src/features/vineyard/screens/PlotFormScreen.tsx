import { useMemo, useState } from 'react';

import { DateField, fitRegion, FormLoader, FormScreen, MoreDetails, TextField } from '@/components';
import type { Plot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { type EditorKind, LocationFields } from '../components/form/LocationFields';
import { OutlineEditor } from '../components/form/OutlineEditor';
import { PinEditor } from '../components/form/PinEditor';
import { VarietyField } from '../components/form/VarietyField';
import { listExtent } from '../geometry';
import { type PlotLocation, usePlotLocation } from '../hooks/use-plot-location';
import { usePlotList } from '../hooks/use-plots';
import { plotMutations, plotQuery } from '../plots.api';
import { plotSchema } from '../plots.schema';

export function PlotFormScreen() {
  const t = useTranslate();
  const { plotId } = useRouteParams<'PlotForm'>();
  const result = useRecord(plotQuery, plotId);
  return plotId ? (
    <FormLoader title={t('vineyard.editPlot')} result={result}>
      {(plot) => <PlotForm plot={plot} />}
    </FormLoader>
  ) : (
    <PlotForm />
  );
}

function usePlotForm(plot: Plot | undefined) {
  const t = useTranslate();
  const formatter = useFormatter();
  const createPlot = useWrite(plotMutations.create);
  const updatePlot = useWrite(plotMutations.update);
  const [newPlotId] = useState(generateId);
  const [initialGeometry] = useState(plot?.geometry ?? null);

  return useAppForm({
    schema: plotSchema,
    defaultValues: {
      name: plot?.name ?? '',
      variety: plot?.variety ?? '',
      areaHa: formatter.formatNumberInput(plot?.areaHa),
      lat: formatter.formatNumberInput(plot?.lat),
      lon: formatter.formatNumberInput(plot?.lon),
      geometry: initialGeometry,
      seasonStart: plot?.seasonStart ?? null,
    },
    onSubmit(values, changes) {
      const feedback = { label: values.name, message: t('vineyard.plotSaved') };
      if (!plot) {
        return createPlot.submit({ recordId: newPlotId, input: values, ...feedback });
      }
      // A new outline is sent with the area on screen, which the server could otherwise replace.
      const { geometry, areaHa } = values;
      const hasNewOutline = JSON.stringify(geometry) !== JSON.stringify(initialGeometry);
      const outlineChanges = hasNewOutline ? { geometry, areaHa } : { geometry: undefined };
      const input = { ...changes, ...outlineChanges };
      return updatePlot.submit({ recordId: plot.id, input, ...feedback });
    },
  });
}

function PlotForm({ plot }: { plot?: Plot }) {
  const t = useTranslate();
  const form = usePlotForm(plot);
  const { control } = form;
  const location = usePlotLocation(form, plot);
  const [editorKind, setEditorKind] = useState<EditorKind | null>(null);
  const plots = usePlotList().data;
  const plotId = plot?.id;
  const otherPlots = useMemo(() => plots?.filter(({ id }) => id !== plotId) ?? [], [plots, plotId]);

  if (editorKind) {
    return (
      <LocationEditor
        kind={editorKind}
        location={location}
        otherPlots={otherPlots}
        onClose={() => setEditorKind(null)}
      />
    );
  }
  return (
    <FormScreen form={form} title={t(plot ? 'vineyard.editPlot' : 'vineyard.newPlot')}>
      <TextField
        control={control}
        name="name"
        label={t('fields.plot.name')}
        autoCapitalize="words"
      />
      <VarietyField form={form} otherPlots={otherPlots} />
      <LocationFields control={control} location={location} onOpenEditor={setEditorKind} />
      <MoreDetails isExpanded={Boolean(form.formState.errors.seasonStart)}>
        <DateField
          control={control}
          name="seasonStart"
          label={t('fields.plot.seasonStart')}
          hint={t('vineyard.seasonStartHint')}
          isOptional={!plot}
        />
      </MoreDetails>
    </FormScreen>
  );
}

interface LocationEditorProps {
  kind: EditorKind;
  location: PlotLocation;
  otherPlots: Plot[];
  onClose(): void;
}

function LocationEditor({ kind, location, otherPlots, onClose }: LocationEditorProps) {
  const [initialRegion] = useState(() =>
    fitRegion(location.extent.length > 0 ? location.extent : otherPlots.flatMap(listExtent)),
  );
  const editor = { initialRegion, otherPlots, onClose };
  return kind === 'pin' ? (
    <PinEditor
      {...editor}
      initialPin={location.pin}
      onConfirm={(pin) => {
        location.setPin(pin);
        onClose();
      }}
    />
  ) : (
    <OutlineEditor
      {...editor}
      initialGeometry={location.geometry}
      onConfirm={(geometry) => {
        location.setOutline(geometry);
        onClose();
      }}
    />
  );
}
