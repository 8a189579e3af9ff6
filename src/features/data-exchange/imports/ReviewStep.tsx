import { useMemo } from 'react';

import {
  Badge,
  Button,
  FiguresCard,
  type ImportResource,
  Notice,
  Row,
  SectionTitle,
} from '@/components';
import type { ImportRow } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ExpandableRows } from '@/features/reports';
import { formatArea, PlotThumbnail } from '@/features/vineyard';
import { useIsOffline } from '@/store';

import { EpsgCodeButton } from './EpsgCodeButton';
import { IMPORTS } from './import-resources';
import { formatPreviewValue } from './import-texts';
import { ImportFrame, type StepProps } from './ImportFrame';
import { PreviewMap } from './PreviewMap';
import { ProblemList } from './ProblemList';

export function ReviewStep({ flow, draft: { result, options } }: StepProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const { resource } = flow;
  const { createdCount, skippedCount, invalidCount, preview } = result;
  const validRows = useMemo(() => preview.filter(({ status }) => status !== 'invalid'), [preview]);
  const newAreaHa = validRows
    .filter(({ status }) => status === 'new')
    .reduce((sum, { values }) => sum + Number(values.areaHa ?? 0), 0);
  const counts = {
    count: createdCount,
    created: formatter.formatNumber(createdCount),
    invalid: formatter.formatNumber(invalidCount),
  };
  const isPartialPreview = preview.length < createdCount + skippedCount + invalidCount;

  return (
    <ImportFrame
      flow={flow}
      footer={
        createdCount > 0 ? (
          <Button
            label={t(
              invalidCount > 0
                ? 'imports.review.confirmValid'
                : `imports.resources.${resource}.confirm`,
              counts,
            )}
            isDisabled={isOffline}
            onPress={flow.confirmImport}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('imports.review.chooseAnother')}
            onPress={flow.restart}
          />
        )
      }
    >
      <FiguresCard
        headline={{
          label: t('imports.review.ready'),
          value: counts.created,
          unit: t(`imports.resources.${resource}.unit`, counts),
          caption: newAreaHa > 0 ? formatArea(newAreaHa, formatter) : undefined,
        }}
        figures={[
          { label: t('imports.review.duplicates'), value: formatter.formatNumber(skippedCount) },
          { label: t('imports.review.invalid'), value: counts.invalid },
        ]}
      />
      {createdCount === 0 && invalidCount === 0 && (
        <Notice
          color="primary"
          icon="checkmark-done-outline"
          title={t('imports.review.nothingNewTitle')}
          message={t('imports.review.nothingNewMessage')}
        />
      )}
      {resource === 'plots' && validRows.length > 0 && (
        <PreviewMap key={options.epsgCode} rows={validRows} />
      )}
      <ProblemList errors={result.errors} />
      {validRows.length > 0 && (
        <>
          <SectionTitle
            title={t(isPartialPreview ? 'imports.review.partialPreview' : 'imports.review.preview')}
          />
          <ExpandableRows
            items={validRows}
            renderItem={(row) => <PreviewRow key={row.row} resource={resource} {...row} />}
          />
        </>
      )}
      {(options.epsgCode !== undefined || validRows.some(({ geometry }) => geometry)) && (
        <EpsgCodeButton flow={flow} label={t('imports.epsg.change')} />
      )}
    </ImportFrame>
  );
}

function PreviewRow({
  resource,
  row,
  status,
  values,
  geometry,
}: ImportRow & { resource: ImportResource }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { titleField, fields } = IMPORTS[resource];
  const details = fields
    .filter((field) => field !== titleField)
    .map((field) => formatPreviewValue(field, values[field], formatter));
  return (
    <Row
      title={String(values[titleField] || t('imports.review.row', { row }))}
      subtitle={joinDetails(...details)}
      leading={
        resource === 'plots' && <PlotThumbnail plot={{ geometry, currentStage: null }} size={44} />
      }
      badge={
        <Badge
          label={t(`imports.statuses.${status}`)}
          color={status === 'new' ? 'primary' : 'textMuted'}
        />
      }
    />
  );
}
