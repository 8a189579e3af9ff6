import { Inline, Stack, Text } from '@/components';
import { createStyles, spacing } from '@/theme';

/** A row of figures below a chart. */
export function ChartStatistics({ items }: { items: { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <Inline wraps gap="sm" align="flex-start" style={styles.row}>
      {items.map(({ label, value }) => (
        <Stack key={label} accessible gap="none" style={styles.item}>
          <Text variant="caption" color="textSubtle">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Stack>
      ))}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  item: { flexGrow: 1, minWidth: '25%' },
}));
