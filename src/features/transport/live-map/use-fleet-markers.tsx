import { useMemo } from 'react';

import { type Cluster, findClusters } from '@/components';
import type { ActiveTrip, TrackPoint } from '@/core/api';
import { joinDetails, useNow } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import type { Coordinate, MapMarker, MapRegion } from '@/platform';

import { hasCurrentPosition } from './use-position-age';
import { ClusterMarker, TruckMarker } from '../components/MapMarkers';

type TripPosition = TrackPoint & { trip: ActiveTrip };

// Google Maps redraws a marker's bitmap whenever its content changes identity, so content is shared.
const CURRENT_TRUCK = <TruckMarker />;
const OUTDATED_TRUCK = <TruckMarker color="warning" />;
const clusterContentByCount = new Map<number, React.ReactElement>();

function getClusterContent(count: number): React.ReactElement {
  const content = clusterContentByCount.get(count) ?? <ClusterMarker count={count} />;
  clusterContentByCount.set(count, content);
  return content;
}

function buildTruckMarker({ trip, ...position }: TripPosition, now: number): MapMarker {
  return {
    id: trip.id,
    coordinate: position,
    label: joinDetails(trip.vehiclePlate, trip.driverName),
    content: hasCurrentPosition(trip, now) ? CURRENT_TRUCK : OUTDATED_TRUCK,
  };
}

function buildClusterMarker(t: Translate, { coordinate, items }: Cluster<TripPosition>): MapMarker {
  return {
    id: `cluster-${items[0]?.trip.id}`,
    coordinate,
    label: t('liveMap.cluster', { count: items.length }),
    content: getClusterContent(items.length),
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
    const positions = (trips ?? []).flatMap((trip) =>
      trip.lastPosition && trip.id !== excludedTripId ? { ...trip.lastPosition, trip } : [],
    );
    return findClusters(positions, region).map((cluster) => {
      const [position, otherPosition] = cluster.items;
      return position && !otherPosition
        ? { ...buildTruckMarker(position, now), onPress: () => onTripPress(position.trip.id) }
        : { ...buildClusterMarker(t, cluster), onPress: () => onClusterPress(cluster.items) };
    });
  }, [t, now, trips, region, excludedTripId, onTripPress, onClusterPress]);
}
