import type { LotQrCode, LotTrace, Sample } from '@/core/api';
import { addDays, type Formatter, getFormatter, joinDetails } from '@/core/format';
import { translate as t } from '@/core/i18n';
import {
  type Markup,
  markup,
  MISSING_VALUE,
  type PrintableDocument,
  renderBadge,
  renderFigures,
  renderNote,
  renderSection,
  renderTable,
  renderTitledCell,
  type TableColumn,
} from '@/features/reports';
import { formatLoad } from '@/features/transport';
import { formatStage } from '@/features/vineyard';

import { renderTracedTrip } from './trip-document';
import { describeEarlyHarvest } from '../early-harvest/early-harvest-text';
import { renderQrCode } from '../origin/qr-document';
import { formatDose } from '../products/product-format';
import { formatSugar } from '../ripeness/sugar-format';

export interface TraceImages {
  /** Data URIs by attachment id. */
  proofUris: Map<string, string>;
  qrCode?: LotQrCode;
}

function renderRecords<Item extends { date: string }>(
  title: string,
  records: Item[],
  columns: TableColumn<Item>[],
): Markup {
  const dateColumn = {
    label: t('fields.spray.date'),
    renderCell: ({ date }: Item) => getFormatter().formatDate(date, 'medium'),
  };
  return renderSection(
    title,
    records.length > 0
      ? renderTable(records, [dateColumn, ...columns])
      : renderNote(t('trace.noneRecorded')),
  );
}

function renderSprays({ lot, sprays }: LotTrace, formatter: Formatter): Markup {
  const rows = sprays.flatMap((spray) => spray.products.map((product) => ({ ...spray, product })));
  return renderRecords(t('sprays.plural'), rows, [
    {
      label: t('entities.product'),
      renderCell: ({ product }) =>
        renderTitledCell(
          product.name,
          joinDetails(product.activeSubstance, product.authorisationNumber),
        ),
    },
    {
      label: t('sprays.dose'),
      isNumeric: true,
      renderCell: ({ product }) => formatDose(product.dose, product.doseUnit, t, formatter),
    },
    { label: 'BBCH', isNumeric: true, renderCell: ({ plots }) => plots[0]?.bbch },
    { label: t('fields.spray.operatorName'), renderCell: ({ operatorName }) => operatorName },
    {
      label: t('fields.spray.harvestFrom'),
      renderCell({ date, product }) {
        const harvestFrom = addDays(date, product.preHarvestDays);
        const text = formatter.formatDate(harvestFrom, 'medium');
        return harvestFrom > lot.date
          ? renderTitledCell(text, renderBadge(t('trace.intervalNotMet'), 'error'))
          : text;
      },
    },
  ]);
}

function renderSamples(samples: Sample[], formatter: Formatter): Markup {
  return renderRecords(t('ripeness.samples'), samples, [
    {
      label: t('fields.sample.sugar'),
      isNumeric: true,
      renderCell: ({ sugar, sugarUnit }) => formatSugar(sugar, sugarUnit, formatter),
    },
    {
      label: t('fields.sample.ph'),
      isNumeric: true,
      renderCell: ({ ph }) => ph !== null && formatter.formatNumber(ph, 2, 2),
    },
    {
      label: t('fields.sample.acidity'),
      isNumeric: true,
      renderCell: ({ acidity }) => acidity !== null && `${formatter.formatNumber(acidity)} g/L`,
    },
  ]);
}

export function buildTraceDocument(
  trace: LotTrace,
  { proofUris, qrCode }: TraceImages,
): PrintableDocument {
  const formatter = getFormatter();
  const { lot, unrecordedSprays, trips } = trace;
  const earlyHarvestText = describeEarlyHarvest(lot, t, formatter);
  return {
    title: t('trace.documentTitle', { code: lot.code }),
    subtitle: joinDetails(lot.plotName, lot.variety),
    content: [
      renderFigures([
        { label: t('fields.lot.date'), value: formatter.formatDate(lot.date, 'medium') },
        { label: t('fields.lot.weightKg'), value: formatLoad(formatter, lot.weightKg) },
        {
          label: t('fields.lot.sugar'),
          value: formatSugar(lot.sugar, lot.sugarUnit, formatter) ?? MISSING_VALUE,
        },
      ]),
      earlyHarvestText &&
        markup`<p>${renderBadge(t('earlyHarvest.title'), 'error')} ${earlyHarvestText}</p>`,
      renderRecords(t('trace.stages'), trace.stages, [
        { label: t('sprays.stage'), renderCell: ({ bbch }) => formatStage(bbch, t) },
      ]),
      renderSprays(trace, formatter),
      unrecordedSprays.length > 0 &&
        renderRecords(t('trace.unrecordedSpray'), unrecordedSprays, [
          {
            label: t('fields.task.plannedProducts'),
            renderCell: ({ productNames }) =>
              productNames.join(' + ') || t('trace.unknownProducts'),
          },
        ]),
      renderSamples(trace.samples, formatter),
      trips?.length === 0 && renderSection(t('trace.transport'), renderNote(t('trace.noTrips'))),
      trips?.map((trip) => renderTracedTrip(trip, proofUris, formatter)),
      qrCode && renderSection(t('origin.title'), renderQrCode(qrCode, 90), renderNote(qrCode.url)),
    ],
  };
}
