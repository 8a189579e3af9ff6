import { StyleSheet } from 'react-native';

import { Inline, SectionTitle, Stack, Text } from '@/components';
import { spacing } from '@/theme';

import { ExpandableRows } from './ExpandableRows';
import { type Cell, splitCell, type TableBlock } from '../content/report-content';
import { MISSING_VALUE } from '../document/blocks';

function CellText({
  cell,
  variant,
}: {
  cell: Cell | undefined;
  variant: 'rowTitle' | 'bodyStrong' | 'body';
}) {
  const { text, details } = splitCell(cell);
  return (
    <>
      <Text variant={variant}>{text ?? MISSING_VALUE}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="textSubtle">
          {detail}
        </Text>
      ))}
    </>
  );
}

/** A phone is too narrow for columns, so each row lists its cells with their labels. */
export function ReportTable({ title, columns, rows }: TableBlock) {
  const renderRow = ([titleCell, ...cells]: Cell[], rowIndex: number) => (
    <Stack key={rowIndex} accessible gap="sm" style={styles.row}>
      <Stack gap="none">
        <CellText cell={titleCell} variant="rowTitle" />
      </Stack>
      <Inline wraps gap="sm" align="flex-start">
        {columns.slice(1).map(
          ({ label, isNumeric }, index) =>
            cells[index] !== null && (
              <Stack
                key={label}
                gap="none"
                style={isNumeric ? styles.numericCell : styles.textCell}
              >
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
  return (
    <>
      <SectionTitle title={title} />
      <ExpandableRows items={rows} renderItem={renderRow} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  numericCell: { width: '31%' },
  textCell: { flexGrow: 1, width: '47%' },
});
