import { fitRegion, Projection } from '@/components';
import type { Attachment, Shipment, TracedTrip, TrackPoint } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import { translate as t } from '@/core/i18n';
import {
  type Markup,
  markup,
  MISSING_VALUE,
  renderChart,
  renderNote,
  renderProperties,
  renderSection,
  renderTable,
  renderTitledCell,
} from '@/features/reports';
import { formatDistance, formatLoad } from '@/features/transport';
import { lightColors } from '@/theme';

import { buildTemperatureChart, describeTemperature } from './temperature-chart';
import { getShipmentStatus, getTripDate } from './trace-events';

const TRACK_SIZE = { width: 640, height: 170 };

function formatInstant(instant: number | null, formatter: Formatter): string | null {
  return instant === null
    ? null
    : `${formatter.formatDate(formatter.toDate(instant), 'medium')}, ${formatter.formatTime(instant)}`;
}

function renderTrack(points: TrackPoint[], formatter: Formatter): Markup {
  const { width, height } = TRACK_SIZE;
  const projection = new Projection(fitRegion(points), width, height);
  const endpoints = [...points.slice(0, 1), ...points.slice(-1)].map((point) => {
    const { x, y } = projection.toPoint(point);
    return markup`<circle cx="${x}" cy="${y}" r="4" fill="${lightColors.transport}"/>
      <text x="${x}" y="${y - 9}" text-anchor="middle">${formatter.formatTime(point.ts)}</text>`;
  });
  return markup`<figure>
    <figcaption><h3>${t('trace.track')}</h3></figcaption>
    <svg viewBox="0 0 ${width} ${height}">
      <path class="series" d="${projection.toPath(points)}" stroke="${lightColors.transport}"/>
      ${endpoints}
    </svg>
  </figure>`;
}

function renderProof({ id, kind }: Attachment, proofUris: Map<string, string>): Markup {
  const uri = proofUris.get(id);
  const label = t(`trace.proofKinds.${kind}`);
  return uri
    ? markup`<img src="${uri}" alt="${label}" style="max-height: 56pt; max-width: 84pt; margin: 2pt">`
    : markup`<small>${t('trace.proofNotLoaded', { kind: label })}</small>`;
}

export function renderTracedTrip(
  trip: TracedTrip,
  proofUris: Map<string, string>,
  formatter: Formatter,
): Markup {
  const { points, distanceM } = trip.track;
  const renderProofs = ({ stopId, recipientName }: Shipment) => [
    markup`<div>${recipientName ?? MISSING_VALUE}</div>`,
    trip.proofs
      .filter(({ targetId }) => targetId === stopId)
      .map((proof) => renderProof(proof, proofUris)),
  ];
  return renderSection(
    joinDetails(t('entities.trip'), formatter.formatDate(getTripDate(trip, formatter), 'medium')),
    renderProperties([
      [t('entities.vehicle'), joinDetails(trip.vehiclePlate, trip.vehicleKind)],
      [t('entities.driver'), trip.driverName],
      [t('fields.task.status'), t(`values.trip.status.${trip.status}`)],
      [t('trace.departure'), formatInstant(trip.startedAt, formatter)],
      [t('trace.end'), formatInstant(trip.endedAt, formatter)],
      [t('trace.distance'), distanceM > 0 && formatDistance(formatter, distanceM)],
    ]),
    renderTable(trip.shipments, [
      {
        label: t('entities.stop'),
        renderCell: ({ customer, address }) =>
          renderTitledCell(customer?.name ?? address, customer && address),
      },
      {
        label: t('fields.lot.weightKg'),
        isNumeric: true,
        renderCell: ({ weightKg }) => formatLoad(formatter, weightKg),
      },
      {
        label: t('fields.task.status'),
        renderCell: (shipment) =>
          renderTitledCell(
            getShipmentStatus(shipment, t),
            formatInstant(shipment.completedAt, formatter),
            shipment.failReason,
          ),
      },
      { label: t('trace.proof'), renderCell: renderProofs },
    ]),
    points.length > 1 && renderTrack(points, formatter),
    trip.temperatures?.map((temperature) => [
      renderChart({
        ...buildTemperatureChart(temperature.points, t, formatter),
        title: temperature.deviceName,
        unit: '°C',
      }),
      renderNote(describeTemperature(temperature, t, formatter)),
    ]),
    trip.temperatures?.length === 0 &&
      trip.startedAt !== null &&
      renderNote(t('trace.noTemperatures')),
  );
}
