import { StyleSheet } from 'react-native';

import { Icon, Inline, Text } from '@/components';

import type { RestrictionText } from './restriction-text';

/** A restriction as one line of a row. */
export function RestrictionLine({
  icon,
  color,
  title,
}: Pick<RestrictionText, 'icon' | 'color' | 'title'>) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color} style={styles.text}>
        {title}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
