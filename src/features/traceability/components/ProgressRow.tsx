import { StyleSheet } from 'react-native';

import { Inline, ProgressBar, Stack, Text } from '@/components';
import { type ColorName, spacing } from '@/theme';

interface ProgressRowProps {
  title: string;
  value: string;
  fraction: number;
  color: ColorName;
  caption: string;
  captionColor?: ColorName;
}

/** A titled value above its bar and a caption. */
export function ProgressRow({
  title,
  value,
  fraction,
  color,
  caption,
  captionColor = 'textSubtle',
}: ProgressRowProps) {
  return (
    <Stack style={styles.row}>
      <Inline wraps gap="xs" justify="space-between">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="bodyStrong" color={color}>
          {value}
        </Text>
      </Inline>
      <ProgressBar fraction={fraction} color={color} />
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
