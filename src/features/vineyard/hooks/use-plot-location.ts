import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Plot, PlotGeometry } from '@/core/api';
import { useFormatter } from '@/core/format';
import type { Coordinate } from '@/platform';

import { computeAreaHa, getCenter, listVertices, roundDegrees } from '../geometry';
import { type PlotFormState, plotSchema } from '../plots.schema';

const AREA_TOLERANCE = 0.1;
const pinSchema = plotSchema.pick({ lat: true, lon: true });

/** Keeps the outline, the position and the area of the plot form consistent. */
export function usePlotLocation({ control, setValue }: PlotFormState, storedPlot?: Plot) {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'geometry' });
  const [areaText, lat, lon] = useWatch({ control, name: ['areaHa', 'lat', 'lon'] });
  const geometry = field.value;
  const pin = useMemo(() => pinSchema.safeParse({ lat, lon }).data ?? null, [lat, lon]);
  const areaHa = formatter.parseNumber(areaText);
  const outlineAreaHa = geometry && computeAreaHa(geometry);
  const isAreaTyped =
    areaHa !== null && areaHa !== outlineAreaHa && areaHa !== storedPlot?.outlineAreaHa;

  const setNumber = (name: 'areaHa' | 'lat' | 'lon', value: number | null) =>
    setValue(name, formatter.formatNumberInput(value), { shouldDirty: true, shouldValidate: true });
  const setPin = (coordinate: Coordinate) => {
    setNumber('lat', roundDegrees(coordinate.lat));
    setNumber('lon', roundDegrees(coordinate.lon));
  };

  return {
    geometry,
    geometryError: fieldState.error?.message,
    pin,
    /** The outline's vertices, or the pin; empty without a location. */
    extent: geometry || !pin ? listVertices(geometry) : [pin],
    outlineAreaHa,
    hasAreaMismatch:
      areaHa !== null &&
      outlineAreaHa !== null &&
      Math.abs(areaHa - outlineAreaHa) > outlineAreaHa * AREA_TOLERANCE,
    setPin,
    setOutline(outline: PlotGeometry) {
      field.onChange(outline);
      setPin(getCenter(outline));
      if (!isAreaTyped) {
        setNumber('areaHa', computeAreaHa(outline));
      }
    },
    removeOutline: () => field.onChange(null),
    applyOutlineArea: () => setNumber('areaHa', outlineAreaHa),
  };
}

export type PlotLocation = ReturnType<typeof usePlotLocation>;
