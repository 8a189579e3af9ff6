import { useState } from 'react';

import {
  Badge,
  Button,
  Chip,
  ChipBar,
  Icon,
  Notice,
  OptionSheet,
  Row,
  RowGroup,
} from '@/components';
import type { ImportField } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useIsOffline } from '@/store';

import { assignField, listMissingFields } from './columns';
import { ImportFrame, StepHeading, type StepProps } from './ImportFrame';
import { NumberSheet } from './NumberSheet';

const SAMPLE_COUNT = 2;

export function ColumnsStep({ flow, draft }: StepProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { result } = draft;
  const [fields, setFields] = useState(result.columns.map(({ field }) => field));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const missingFields = listMissingFields(result).filter((field) => !fields.includes(field));

  const getHeader = (index: number) =>
    result.columns[index]?.header || t('imports.columns.unnamed', { position: index + 1 });
  const getLabel = (field: ImportField | null) =>
    field ? t(`imports.fields.${field}`) : t('imports.columns.ignored');

  return (
    <ImportFrame
      flow={flow}
      footer={
        <>
          {missingFields.length > 0 && (
            <Notice
              color="warning"
              message={t('imports.columns.missing', {
                fields: missingFields.map(getLabel).join(', '),
              })}
            />
          )}
          <Button
            label={t('imports.continue')}
            isDisabled={isOffline}
            onPress={() => flow.confirmColumns(fields)}
          />
        </>
      }
    >
      <StepHeading title={t('imports.columns.title')} message={t('imports.columns.message')} />
      <TableLocation flow={flow} draft={draft} />
      <RowGroup>
        {fields.map((field, index) => (
          <Row
            key={index}
            title={getHeader(index)}
            titleColor={field ? 'text' : 'textSubtle'}
            subtitle={result.columns[index]?.samples.slice(0, SAMPLE_COUNT).join('\n')}
            badge={
              <Badge
                label={getLabel(field)}
                color={field ? 'primary' : 'textMuted'}
                icon={field ? 'arrow-forward' : undefined}
              />
            }
            trailing={<Icon name="chevron-down" size={16} color="textMuted" />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionSheet
          isOpen
          onClose={() => setEditedIndex(null)}
          title={getHeader(editedIndex)}
          options={[...result.fields, null].map((field) => ({
            value: field,
            label: getLabel(field),
          }))}
          selectedValues={[fields[editedIndex] ?? null]}
          onSelect={(field) => setFields(assignField(fields, editedIndex, field))}
        />
      )}
    </ImportFrame>
  );
}

/** Chooses the worksheet and the header row. Either change matches the columns anew. */
function TableLocation({ flow, draft }: StepProps) {
  const t = useTranslate();
  const [openSheet, setOpenSheet] = useState<'sheet' | 'headerRow' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { sheets, sheet } = draft.result;
  const headerRow = draft.result.headerRow ?? draft.options.headerRow;
  if (sheets.length <= 1 && headerRow === undefined) {
    return null;
  }
  return (
    <ChipBar>
      {sheets.length > 1 && (
        <Chip
          hasOptions
          icon="layers-outline"
          label={sheet ?? t('imports.columns.sheet')}
          onPress={() => setOpenSheet('sheet')}
        />
      )}
      {headerRow !== undefined && (
        <Chip
          hasOptions
          label={
            headerRow
              ? t('imports.columns.headerInRow', { row: headerRow })
              : t('imports.columns.noHeader')
          }
          onPress={() => setOpenSheet('headerRow')}
        />
      )}
      <OptionSheet
        isOpen={openSheet === 'sheet'}
        onClose={closeSheet}
        title={t('imports.columns.sheet')}
        options={sheets.map((name) => ({ value: name, label: name }))}
        selectedValues={sheet ? [sheet] : []}
        onSelect={(name) =>
          flow.changeOptions({ sheet: name, headerRow: undefined, columns: undefined })
        }
      />
      <NumberSheet
        isOpen={openSheet === 'headerRow'}
        onClose={closeSheet}
        title={t('imports.columns.headerTitle')}
        label={t('imports.columns.headerLabel')}
        hint={t('imports.columns.headerHint')}
        onSubmit={(row) => flow.changeOptions({ headerRow: row, columns: undefined })}
      />
    </ChipBar>
  );
}
