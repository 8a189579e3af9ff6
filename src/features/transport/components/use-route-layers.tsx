import { useMemo } from 'react';

import type { Stop, Trip } from '@/core/api';
import { useNow } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import type { MapMarker, MapPolyline } from '@/platform';
import { useTheme } from '@/theme';

import { StopSymbol, TruckMarker } from './MapMarkers';
import { hasCurrentPosition } from '../live-map/use-position-age';
import { listOpenStops } from '../trips/trip-state';
import { trackQuery } from '../trips/trips.queries';

export interface RouteLayers {
  markers: MapMarker[];
  polylines: MapPolyline[];
}

export function hasTrack({ polylines }: RouteLayers): boolean {
  return polylines.some(({ id }) => id === 'track');
}

export function buildStopMarkers(
  t: Translate,
  stops: (Pick<Stop, 'id' | 'address' | 'lat' | 'lon'> & Partial<Pick<Stop, 'status'>>)[],
): MapMarker[] {
  return stops.map((stop, index) => ({
    id: stop.id,
    coordinate: stop,
    label: t('stops.numbered', { seq: index + 1, address: stop.address }),
    content: <StopSymbol isOnMap seq={index + 1} status={stop.status} />,
  }));
}

/** Returns a trip's stops, its vehicle, the track so far and a dashed line to the remaining stops. */
export function useRouteLayers(trip: Trip | undefined): RouteLayers {
  const t = useTranslate();
  const color = useTheme().colors.transport;
  const now = useNow();
  const truckColor = trip && hasCurrentPosition(trip, now) ? 'transport' : 'warning';
  const track = useValueQuery(trackQuery, trip?.id ?? '', {
    isEnabled: Boolean(trip?.lastPosition),
  }).data;

  return useMemo(() => {
    if (!trip) {
      return { markers: [], polylines: [] };
    }
    const markers = buildStopMarkers(t, trip.stops);
    const position = trip.status === 'in_progress' && trip.lastPosition;
    if (position) {
      markers.push({
        id: trip.id,
        coordinate: position,
        label: trip.vehiclePlate,
        content: <TruckMarker isSelected color={truckColor} />,
      });
    }
    const plannedPath = trip.lastPosition ? [] : trip.stops;
    const polylines: MapPolyline[] = [
      {
        id: 'remaining',
        color,
        isDashed: true,
        coordinates: position ? [position, ...listOpenStops(trip)] : plannedPath,
      },
      { id: 'track', color, coordinates: track?.points ?? [] },
    ];
    return { markers, polylines: polylines.filter(({ coordinates }) => coordinates.length > 1) };
  }, [t, color, truckColor, trip, track]);
}
