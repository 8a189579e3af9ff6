import { StyleSheet } from 'react-native';

import { Badge, IconBox, Inline, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { Lot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { formatLoad } from '@/features/transport';
import { spacing } from '@/theme';

import { APPEARANCE } from '../appearance';
import { getLotTitle } from './lots.api';
import { formatSugar } from '../ripeness/sugar-format';

/** `details` replaces the variety and the sugar. */
export function LotRow({ lot, details }: { lot: Lot; details?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('LotDetail', { lotId: lot.id })}
      style={styles.row}
    >
      <IconBox name={APPEARANCE.lot.icon} color={APPEARANCE.lot.color} />
      <Stack gap="none" fills>
        <Inline wraps gap="xs" justify="space-between">
          <Text variant="rowTitle">{getLotTitle(lot)}</Text>
          <Text variant="bodyStrong">{formatLoad(formatter, lot.weightKg)}</Text>
        </Inline>
        <Text variant="caption" color="textMuted">
          {joinDetails(lot.plotName, formatter.formatDate(lot.date, 'medium'))}
        </Text>
        <Inline wraps gap="xs" justify="space-between">
          <Text variant="caption" color="textSubtle" style={styles.details}>
            {details ?? joinDetails(lot.variety, formatSugar(lot.sugar, lot.sugarUnit, formatter))}
          </Text>
          <SyncBadge recordId={lot.id}>
            {lot.harvestAllowedFrom !== null && (
              <Badge
                icon="flag-outline"
                color={lot.flagged ? 'error' : 'warning'}
                label={t(lot.flagged ? 'earlyHarvest.flagged' : 'earlyHarvest.badge')}
              />
            )}
          </SyncBadge>
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flexShrink: 1 },
});
