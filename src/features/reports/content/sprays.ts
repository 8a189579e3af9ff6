import type { DoseUnit, SprayReport } from '@/core/api';
import { formatArea } from '@/features/vineyard';

import { buildTable, type ReportContent, type ReportContext } from './report-content';

const QUANTITY_UNITS: Record<DoseUnit, string> = { kg_per_ha: 'kg', l_per_ha: 'L' };

/** One row per spray, plot and product, with the fields of Regulation (EU) 2023/564. */
function buildRegister({ sprays }: SprayReport, { t, formatter }: ReportContext) {
  const rows = sprays.flatMap((spray) =>
    spray.plots.flatMap((plot) => spray.products.map((product) => ({ spray, plot, product }))),
  );
  return buildTable(t('reports.sprays.applications'), rows, [
    {
      label: t('reports.sprays.date'),
      getCell: ({ spray: { date, startedAt, sprayedAt } }) => [
        formatter.formatDate(date, 'medium'),
        [startedAt ?? [], sprayedAt]
          .flat()
          .map((instant) => formatter.formatTime(instant))
          .join('–'),
      ],
    },
    { label: t('reports.plot'), getCell: ({ plot }) => [plot.plotName, plot.parcelReference] },
    {
      label: t('reports.sprays.product'),
      getCell: ({ product }) => [product.name, product.activeSubstance],
    },
    {
      label: t('reports.sprays.authorisation'),
      getCell: ({ product }) => product.authorisationNumber,
    },
    { label: t('reports.sprays.target'), getCell: ({ spray }) => spray.target },
    { label: t('reports.sprays.operator'), getCell: ({ spray }) => spray.operatorName },
    {
      label: t('reports.sprays.harvestFrom'),
      getCell: ({ spray }) => formatter.formatDate(spray.harvestFrom, 'medium'),
    },
    {
      label: t('reports.sprays.dose'),
      isNumeric: true,
      getCell: ({ product }) =>
        `${formatter.formatNumber(product.dose, 4)} ${QUANTITY_UNITS[product.doseUnit]}/ha`,
    },
    {
      label: t('fields.plot.areaHa'),
      isNumeric: true,
      getCell: ({ plot }) => formatArea(plot.areaHa, formatter),
    },
    {
      label: 'BBCH',
      isNumeric: true,
      getCell: ({ plot: { bbch } }) => (bbch === null ? null : String(bbch).padStart(2, '0')),
    },
  ]);
}

export function buildSprayContent(
  report: SprayReport,
  context: ReportContext,
): ReportContent | null {
  const { t, formatter } = context;
  const { sprays, products } = report;
  if (sprays.length === 0) {
    return null;
  }
  const productsByArea = [...products].sort(
    (left, right) => right.treatedAreaHa - left.treatedAreaHa,
  );
  return {
    headline: {
      label: t('reports.sprays.count'),
      value: formatter.formatNumber(sprays.length),
      caption: t('reports.sprays.crop'),
    },
    figures: [
      {
        label: t('reports.sprays.treatedArea'),
        value: formatter.formatNumber(report.treatedAreaHa),
        unit: 'ha',
      },
      { label: t('reports.sprays.products'), value: formatter.formatNumber(products.length) },
      {
        label: t('reports.sprays.copper'),
        value: formatter.formatNumber(report.copperKg),
        unit: 'kg',
      },
    ],
    blocks: [
      {
        kind: 'ranking',
        title: t('reports.sprays.areaByProduct'),
        color: 'ripening',
        bars: productsByArea.map(({ name, treatedAreaHa, quantity, doseUnit }) => ({
          label: name,
          value: treatedAreaHa,
          text: `${formatArea(treatedAreaHa, formatter)} · ${formatter.formatNumber(quantity, 2)} ${QUANTITY_UNITS[doseUnit]}`,
        })),
      },
      buildRegister(report, context),
    ],
    notes: [t('reports.sprays.scope'), t('reports.sprays.areaNote')],
  };
}
