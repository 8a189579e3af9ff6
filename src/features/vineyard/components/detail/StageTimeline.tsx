import { View } from 'react-native';

import { Button, Card, Inline, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { PhenologyRecord } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { createStyles, sizes, spacing, useIsNarrowLayout } from '@/theme';

import { getStageName } from '../../stages';
import { StageCode } from '../StageCode';

const RECORD_COUNT = 3;

interface StageTimelineProps {
  plotId: string;
  /** Latest first. */
  records: PhenologyRecord[];
  /** Earlier records are shown with their year. */
  seasonStart: string;
}

export function StageTimeline({ plotId, records, seasonStart }: StageTimelineProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const latestRecords = records.slice(0, RECORD_COUNT);

  return (
    <Card style={styles.card}>
      <Inline justify="space-between">
        <Text role="heading" variant="rowTitle" style={styles.name}>
          {t('phenology.history')}
        </Text>
        <Button
          variant="text"
          label={t('actions.seeAll')}
          onPress={() => navigation.navigate('StageHistory', { plotId })}
        />
      </Inline>
      {latestRecords.map(({ id, bbch, date, percent }, index) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate('PhenologyDetail', { recordId: id })}
          style={styles.row}
        >
          <Stack gap="none" align="center" style={styles.axis}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <StageCode bbch={bbch} />
            <View style={[styles.connector, index === latestRecords.length - 1 && styles.hidden]} />
          </Stack>
          <Inline wraps justify="space-between" style={styles.text}>
            <Text style={isNarrow && styles.fullLine}>{getStageName(bbch, t)}</Text>
            <SyncBadge recordId={id}>
              <Text variant="caption" color="textSubtle">
                {joinDetails(
                  formatter.formatDate(date, date < seasonStart ? 'medium' : 'short'),
                  `${percent}%`,
                )}
              </Text>
            </SyncBadge>
          </Inline>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  axis: { alignSelf: 'stretch' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  name: { flex: 1 },
  text: { flex: 1, rowGap: 0, paddingVertical: spacing.xs },
  fullLine: { width: '100%' },
}));
