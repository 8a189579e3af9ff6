import type { Recall, RecalledCustomer, RecalledLot } from '@/core/api';
import { type Formatter, getFormatter, joinDetails } from '@/core/format';
import { translate as t } from '@/core/i18n';
import {
  type Content,
  type Markup,
  type PrintableDocument,
  renderBadge,
  renderNote,
  renderSection,
  renderTable,
  renderTitledCell,
} from '@/features/reports';
import { formatLoad } from '@/features/transport';

import { describeTreatments } from './recall-text';
import { getShipmentStatus } from '../trace/trace-events';

function renderCustomers(customers: RecalledCustomer[], formatter: Formatter): Markup {
  return renderTable(customers, [
    {
      label: t('entities.customer'),
      renderCell: ({ name, phone, email }) => renderTitledCell(name, phone, email),
    },
    { label: t('lots.views.lots'), renderCell: ({ lotCodes }) => lotCodes.join(', ') },
    {
      label: t('values.stop.status.delivered'),
      isNumeric: true,
      renderCell: ({ deliveredKg }) => formatLoad(formatter, deliveredKg),
    },
    {
      label: t('values.stop.status.pending'),
      isNumeric: true,
      renderCell: ({ pendingKg }) => formatLoad(formatter, pendingKg),
    },
  ]);
}

function renderShipments(lots: RecalledLot[], formatter: Formatter): Content {
  const rows = lots.flatMap(({ lot, shipments = [] }) =>
    shipments.map((shipment) => ({ ...shipment, code: lot.code })),
  );
  const table = renderTable(rows, [
    { label: t('fields.lot.code'), renderCell: ({ code }) => code },
    {
      label: t('entities.stop'),
      renderCell: ({ customer, address }) =>
        renderTitledCell(customer?.name ?? address, customer && address),
    },
    {
      label: t('fields.spray.date'),
      renderCell: ({ completedAt, plannedDate }) =>
        formatter.formatDate(
          completedAt === null ? plannedDate : formatter.toDate(completedAt),
          'medium',
        ),
    },
    { label: t('fields.task.status'), renderCell: (shipment) => getShipmentStatus(shipment, t) },
    {
      label: t('fields.lot.weightKg'),
      isNumeric: true,
      renderCell: ({ weightKg }) => formatLoad(formatter, weightKg),
    },
  ]);
  return rows.length > 0 && renderSection(t('trace.transport'), table);
}

/** `criteria` names the product, the plot and the period that were searched. */
export function buildRecallDocument(
  { lots, customers, weightKg }: Recall,
  criteria: string,
): PrintableDocument {
  const formatter = getFormatter();
  return {
    title: t('recall.title'),
    subtitle: criteria,
    content: [
      customers &&
        renderSection(
          t('recall.customers'),
          customers.length > 0
            ? renderCustomers(customers, formatter)
            : renderNote(t('recall.noCustomers')),
        ),
      renderSection(
        t('lots.title'),
        renderTable(lots, [
          {
            label: t('fields.lot.code'),
            renderCell: (item) =>
              renderTitledCell(item.lot.code, describeTreatments(item, t, formatter)),
            total: t('lots.count', { count: lots.length }),
          },
          {
            label: t('entities.plot'),
            renderCell: ({ lot }) => joinDetails(lot.plotName, lot.variety),
          },
          {
            label: t('fields.lot.date'),
            renderCell: ({ lot }) => [
              formatter.formatDate(lot.date, 'medium'),
              ' ',
              lot.harvestAllowedFrom && renderBadge(t('earlyHarvest.badge'), 'error'),
            ],
          },
          {
            label: t('fields.lot.weightKg'),
            isNumeric: true,
            renderCell: ({ lot }) => formatLoad(formatter, lot.weightKg),
            total: formatLoad(formatter, weightKg),
          },
        ]),
      ),
      renderShipments(lots, formatter),
    ],
  };
}
