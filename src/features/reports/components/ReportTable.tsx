import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, SectionTitle, Stack, Text, type TextProps } from '@/components';
import { joinDetails } from '@/core/format';
import { spacing, useFontScale } from '@/theme';

import { ExpandableRows } from './ExpandableRows';
import { type Cell, splitCell, type TableBlock } from '../content/report-content';
import { MISSING_VALUE } from '../document/blocks';

const TITLE_COLUMN_SPAN = 2;
/** Widths at a font scale of 1. */
const MIN_COLUMN_WIDTH = 84;
const MIN_WIDTH_FOR_THREE_CELLS = 320;

interface TableRowProps {
  columns: TableBlock['columns'];
  cells: Cell[];
}

export function ReportTable({ title, columns, rows }: TableBlock) {
  const [width, setWidth] = useState(MIN_WIDTH_FOR_THREE_CELLS);
  const unscaledWidth = width / useFontScale();
  const valueColumns = columns.slice(1);
  const hasColumns =
    valueColumns.every(({ isNumeric }) => isNumeric) &&
    unscaledWidth >= (TITLE_COLUMN_SPAN + valueColumns.length) * MIN_COLUMN_WIDTH;
  const isNarrow = unscaledWidth < MIN_WIDTH_FOR_THREE_CELLS;

  return (
    <Stack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {hasColumns ? <HeaderRow title={title} columns={columns} /> : <SectionTitle title={title} />}
      <ExpandableRows
        items={rows}
        renderItem={(cells, index) =>
          hasColumns ? (
            <ColumnRow key={index} columns={columns} cells={cells} />
          ) : (
            <StackedRow key={index} columns={columns} cells={cells} isNarrow={isNarrow} />
          )
        }
      />
    </Stack>
  );
}

function CellText({ cell, ...textProps }: Pick<TextProps, 'variant' | 'align'> & { cell?: Cell }) {
  const { text, details } = splitCell(cell);
  return (
    <>
      <Text {...textProps}>{text ?? MISSING_VALUE}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="textSubtle">
          {detail}
        </Text>
      ))}
    </>
  );
}

function HeaderRow({ title, columns }: Pick<TableBlock, 'title' | 'columns'>) {
  return (
    <Inline gap="none" align="flex-end" style={styles.header}>
      <Stack style={styles.titleColumn}>
        <SectionTitle title={title} />
      </Stack>
      {columns.slice(1).map(({ label }) => (
        <Text
          key={label}
          aria-hidden
          variant="label"
          color="textSubtle"
          align="right"
          style={styles.numberColumn}
        >
          {label}
        </Text>
      ))}
    </Inline>
  );
}

function ColumnRow({ columns, cells: [titleCell, ...cells] }: TableRowProps) {
  return (
    <Inline gap="none" style={styles.row}>
      <Stack accessible gap="none" style={styles.titleColumn}>
        <CellText cell={titleCell} variant="bodyStrong" />
      </Stack>
      {columns.slice(1).map(({ label }, index) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={joinDetails(label, splitCell(cells[index]).text)}
          style={styles.numberColumn}
        >
          <CellText cell={cells[index]} variant="caption" align="right" />
        </Stack>
      ))}
    </Inline>
  );
}

/** Lists each cell under its label, where the width is too small for columns. */
function StackedRow({
  columns,
  cells: [titleCell, ...cells],
  isNarrow,
}: TableRowProps & { isNarrow: boolean }) {
  const numberStyle = isNarrow ? styles.halfCell : styles.thirdCell;
  const textStyle = isNarrow ? styles.fullCell : styles.halfCell;
  return (
    <Stack accessible gap="sm" style={styles.row}>
      <Stack gap="none">
        <CellText cell={titleCell} variant="rowTitle" />
      </Stack>
      <Inline wraps gap="sm" align="flex-start">
        {columns.slice(1).map(
          ({ label, isNumeric }, index) =>
            cells[index] !== null && (
              <Stack key={label} gap="none" style={isNumeric ? numberStyle : textStyle}>
                <Text variant="caption" color="textSubtle">
                  {label}
                </Text>
                <CellText cell={cells[index]} variant={isNumeric ? 'bodyStrong' : 'body'} />
              </Stack>
            ),
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleColumn: { flex: TITLE_COLUMN_SPAN },
  numberColumn: { flex: 1, paddingLeft: spacing.xs },
  thirdCell: { width: '31%' },
  halfCell: { flexGrow: 1, width: '47%' },
  fullCell: { width: '100%' },
});
