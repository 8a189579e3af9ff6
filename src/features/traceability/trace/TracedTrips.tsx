import { View } from 'react-native';

import {
  ChartCard,
  Notice,
  Row,
  RowGroup,
  SectionTitle,
  Text,
  TimeSeriesChart,
} from '@/components';
import type { Shipment, TracedTrip, TrackPoint, TripTemperature } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ReadOnlyPhotoStrip } from '@/features/attachments';
import {
  formatDistance,
  formatLoad,
  RoutePreview,
  STOP_COLORS,
  TRUCK_ICON,
} from '@/features/transport';
import type { MapMarker } from '@/platform';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { buildTemperatureChart, describeTemperature, formatCelsius } from './temperature-chart';
import { getShipmentStatus, getTripDate } from './trace-events';

export function TracedTrips({ trips }: { trips: TracedTrip[] }) {
  const t = useTranslate();
  return (
    <>
      <SectionTitle title={t('trace.transport')} />
      {trips.map((trip) => (
        <TripCards key={trip.id} trip={trip} />
      ))}
      {trips.length === 0 && (
        <RowGroup>
          <Row
            icon={TRUCK_ICON}
            iconColor="textSubtle"
            title={t('trace.noTrips')}
            subtitle={t('trace.noTripsHint')}
          />
        </RowGroup>
      )}
    </>
  );
}

function TripCards({ trip }: { trip: TracedTrip }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { distanceM, points } = trip.track;
  return (
    <>
      <RowGroup>
        <Row
          icon={TRUCK_ICON}
          iconColor="transport"
          title={joinDetails(trip.vehiclePlate, trip.vehicleKind)}
          subtitle={joinDetails(
            formatter.formatDate(getTripDate(trip, formatter)),
            trip.driverName,
            distanceM > 0 && formatDistance(formatter, distanceM),
            trip.status !== 'completed' && t(`values.trip.status.${trip.status}`),
          )}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
        {trip.shipments.map((shipment) => (
          <ShipmentRow
            key={shipment.stopId}
            shipment={shipment}
            hasProof={trip.proofs.some(({ targetId }) => targetId === shipment.stopId)}
          />
        ))}
      </RowGroup>
      {points.length > 1 && <TrackPreview points={points} />}
      {trip.temperatures?.map((temperature) => (
        <TemperatureCard
          key={`${temperature.deviceId} ${temperature.metric}`}
          temperature={temperature}
        />
      ))}
      {trip.temperatures?.length === 0 && trip.startedAt !== null && (
        <Notice color="textMuted" icon="thermometer-outline" message={t('trace.noTemperatures')} />
      )}
    </>
  );
}

function ShipmentRow({ shipment, hasProof }: { shipment: Shipment; hasProof: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { tripId, stopId, customer, address, completedAt, recipientName } = shipment;
  const result = joinDetails(
    getShipmentStatus(shipment, t),
    completedAt !== null && formatter.formatTime(completedAt),
    shipment.failReason,
  );
  return (
    <>
      <Row
        icon="location-outline"
        iconColor={STOP_COLORS[shipment.status]}
        title={customer?.name ?? address}
        subtitle={[
          customer && address,
          result,
          recipientName && t('stops.receivedBy', { name: recipientName }),
        ]
          .filter(Boolean)
          .join('\n')}
        trailing={null}
        badge={<Text variant="bodyStrong">{formatLoad(formatter, shipment.weightKg)}</Text>}
        onPress={() => navigation.navigate('TripDetail', { tripId, stopId })}
      />
      {hasProof && (
        <View style={styles.proofs}>
          <ReadOnlyPhotoStrip filter={{ targetType: 'stop', targetId: stopId }} />
        </View>
      )}
    </>
  );
}

function TrackPreview({ points }: { points: TrackPoint[] }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const color = useTheme().colors.transport;
  const markers = [...points.slice(0, 1), ...points.slice(-1)].map((point): MapMarker => {
    const label = formatter.formatTime(point.ts);
    return {
      id: String(point.ts),
      coordinate: point,
      label,
      content: (
        <View style={styles.marker}>
          <Text variant="label" color="surface" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      ),
    };
  });
  return (
    <RoutePreview layers={{ markers, polylines: [{ id: 'track', coordinates: points, color }] }} />
  );
}

function TemperatureCard({ temperature }: { temperature: TripTemperature }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const chart = buildTemperatureChart(temperature.points, t, formatter);
  const summary = describeTemperature(temperature, t, formatter);
  return (
    <ChartCard
      title={joinDetails(t('trace.highestTemperature'), temperature.deviceName)}
      value={formatter.formatNumber(temperature.max, 1, 1)}
      unit="°C"
      caption={temperature.min < temperature.max ? summary : undefined}
    >
      {temperature.points.length > 1 && (
        <TimeSeriesChart
          {...chart}
          height={110}
          summary={summary}
          axisValues={[Math.floor(temperature.min) - 1, Math.ceil(temperature.max) + 1]}
          formatPoint={(index) => chart.axisLabels[index]?.label ?? ''}
          formatValue={(value) => formatCelsius(value, formatter)}
        />
      )}
    </ChartCard>
  );
}

const useStyles = createStyles((colors) => ({
  proofs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  marker: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.transport,
  },
}));
