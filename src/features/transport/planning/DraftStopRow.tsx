import { StyleSheet } from 'react-native';

import { IconButton, Inline, Stack, Text, Touchable } from '@/components';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { StopSymbol } from '../components/MapMarkers';
import { formatLoad, formatTimeRange } from '../trips/trip-appearance';
import type { PlannedStop } from '../trips/unsent-records';

interface DraftStopRowProps {
  stop: PlannedStop;
  index: number;
  stopCount: number;
  error: string | undefined;
  onEdit(): void;
  onMove(offset: number): void;
  onRemove(): void;
}

export function DraftStopRow({
  stop,
  index,
  stopCount,
  error,
  onEdit,
  onMove,
  onRemove,
}: DraftStopRowProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { address, loadKg } = stop;
  const details = joinDetails(
    t(`values.stop.kind.${stop.kind ?? 'delivery'}`),
    typeof loadKg === 'number' && formatLoad(formatter, loadKg),
    formatTimeRange(t, formatter, stop.windowStartTime, stop.windowEndTime),
  );
  return (
    <Inline gap="none">
      <Touchable onPress={onEdit} style={styles.content}>
        <StopSymbol seq={index + 1} />
        <Stack gap="none" fills>
          <Text variant="rowTitle" numberOfLines={4}>
            {address}
          </Text>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textSubtle'}
          >
            {error ?? details}
          </Text>
        </Stack>
      </Touchable>
      {stopCount > 1 &&
        (index === 0 ? (
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={t('stops.moveDown', { address })}
            onPress={() => onMove(1)}
          />
        ) : (
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={t('stops.moveUp', { address })}
            onPress={() => onMove(-1)}
          />
        ))}
      <IconButton
        variant="plain"
        icon="close"
        label={t('stops.remove', { address })}
        onPress={onRemove}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
