import { useMemo } from 'react';

import type { ActiveTrip } from '@/core/api';
import { joinDetails, useNow } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import type { Coordinate, MapMarker, MapRegion } from '@/platform';

import { clusterTrips, isLocated, type LocatedTrip, type TripCluster } from './clusters';
import { isPositionStale } from './use-position-age';
import { ClusterMarker, TruckMarker } from '../components/MapMarkers';

// Google Maps redraws a marker's bitmap whenever its content changes identity, so content is shared.
const CURRENT_TRUCK = <TruckMarker />;
const OUTDATED_TRUCK = <TruckMarker color="warning" />;
const clusterContentByCount = new Map<number, React.ReactElement>();

function getClusterContent(count: number): React.ReactElement {
  const content = clusterContentByCount.get(count) ?? <ClusterMarker count={count} />;
  clusterContentByCount.set(count, content);
  return content;
}

function buildTruckMarker(trip: LocatedTrip, now: number): MapMarker {
  const isCurrent = trip.locationAvailable && !isPositionStale(trip.lastPosition, now);
  return {
    id: trip.id,
    coordinate: trip.lastPosition,
    label: joinDetails(trip.vehiclePlate, trip.driverName),
    content: isCurrent ? CURRENT_TRUCK : OUTDATED_TRUCK,
  };
}

function buildClusterMarker(t: Translate, { coordinate, trips }: TripCluster): MapMarker {
  return {
    id: `cluster-${trips[0]?.id}`,
    coordinate,
    label: t('liveMap.cluster', { count: trips.length }),
    content: getClusterContent(trips.length),
  };
}

interface FleetMarkerOptions {
  trips: ActiveTrip[] | undefined;
  region: MapRegion;
  /** The trip that is drawn with its route instead. */
  excludedTripId: string | undefined;
  onTripPress(tripId: string): void;
  onClusterPress(coordinates: Coordinate[]): void;
}

/** Returns one marker for each visible vehicle or cluster of vehicles. */
export function useFleetMarkers({
  trips,
  region,
  excludedTripId,
  onTripPress,
  onClusterPress,
}: FleetMarkerOptions): MapMarker[] {
  const t = useTranslate();
  const now = useNow();
  return useMemo(() => {
    const locatedTrips = (trips ?? []).filter(isLocated).filter(({ id }) => id !== excludedTripId);
    return clusterTrips(locatedTrips, region).map((cluster) => {
      const [trip, otherTrip] = cluster.trips;
      return trip && !otherTrip
        ? { ...buildTruckMarker(trip, now), onPress: () => onTripPress(trip.id) }
        : {
            ...buildClusterMarker(t, cluster),
            onPress: () => onClusterPress(cluster.trips.map(({ lastPosition }) => lastPosition)),
          };
    });
  }, [t, now, trips, region, excludedTripId, onTripPress, onClusterPress]);
}
