import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  fitRegion,
  FormLoader,
  FormScreen,
  Icon,
  MapView,
  MyLocationButton,
  NumberField,
  SectionTitle,
  TextField,
} from '@/components';
import type { Plot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import type { Coordinate, MapHandle } from '@/platform';
import { radius, spacing } from '@/theme';

import { plotMutations, plotQuery, usePlots } from '../plots.api';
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

function PlotForm({ plot }: { plot?: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const plots = usePlots();
  const mapRef = useRef<MapHandle>(null);
  const createPlot = useWrite(plotMutations.create);
  const updatePlot = useWrite(plotMutations.update);
  const form = useAppForm({
    schema: plotSchema,
    defaultValues: {
      name: plot?.name ?? '',
      variety: plot?.variety ?? '',
      areaHa: formatter.formatNumberInput(plot?.areaHa),
      lat: formatter.formatNumberInput(plot?.lat),
      lon: formatter.formatNumberInput(plot?.lon),
    },
    onSubmit(values, changes) {
      const feedback = { label: values.name, message: t('vineyard.plotSaved') };
      return plot
        ? updatePlot.submit({ recordId: plot.id, input: changes, ...feedback })
        : createPlot.submit({ recordId: generateId(), input: values, ...feedback });
    },
  });
  const { control } = form;
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] }).map((text) =>
    formatter.parseNumber(text),
  );
  const pin = typeof lat === 'number' && typeof lon === 'number' && { lat, lon };

  const movePin = (coordinate: Coordinate) => {
    for (const name of ['lat', 'lon'] as const) {
      form.setValue(name, formatter.formatNumberInput(Number(coordinate[name].toFixed(6))), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  };

  return (
    <FormScreen form={form} title={t(plot ? 'vineyard.editPlot' : 'vineyard.newPlot')}>
      <TextField
        control={control}
        name="name"
        label={t('fields.plot.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="variety"
        label={t('fields.plot.variety')}
        autoCapitalize="words"
      />
      <NumberField
        control={control}
        name="areaHa"
        label={t('fields.plot.areaHa')}
        suffix={t('units.plot.areaHa')}
      />
      <SectionTitle title={t('vineyard.location')} />
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          label={t('vineyard.locationMap')}
          initialRegion={fitRegion(plot ? [plot] : [...plots.values()])}
          markers={
            pin
              ? [
                  {
                    id: 'pin',
                    coordinate: pin,
                    label: t('vineyard.location'),
                    content: <Icon name="radio-button-on" size={30} color="primary" />,
                    onDragEnd: movePin,
                  },
                ]
              : []
          }
          onPress={movePin}
        />
        <MyLocationButton
          onLocate={(coordinate) => {
            movePin(coordinate);
            mapRef.current?.showRegion(fitRegion([coordinate]));
          }}
        />
      </View>
      <NumberField control={control} name="lat" label={t('fields.plot.lat')} allowsNegative />
      <NumberField control={control} name="lon" label={t('fields.plot.lon')} allowsNegative />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, overflow: 'hidden', padding: spacing.md, borderRadius: radius.card },
});
