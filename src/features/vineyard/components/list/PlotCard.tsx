import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Inline, ProgressBar, Stack, SyncBadge, Text } from '@/components';
import type { Plot } from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing, useIsNarrowLayout } from '@/theme';

import { formatStage, getSeasonProgress, getStageColor } from '../../stages';
import { describePlot } from '../../vineyard-format';
import { PlotThumbnail } from '../PlotThumbnail';

export const PlotCard = memo(function PlotCard({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const stage = plot.currentStage;
  const color = getStageColor(stage?.bbch);

  return (
    <Card
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
      style={styles.card}
    >
      <PlotThumbnail plot={plot} size={isNarrow ? 44 : undefined} />
      <Stack fills style={styles.details}>
        <Inline wraps gap="xs">
          <Text variant="rowTitle" style={styles.name}>
            {plot.name}
          </Text>
          <SyncBadge recordId={plot.id}>{stage && <SyncBadge recordId={stage.id} />}</SyncBadge>
        </Inline>
        <Text variant="caption" color="textSubtle">
          {describePlot(plot, formatter)}
        </Text>
        <Inline gap="sm">
          <Text variant="captionStrong" color={color} style={styles.stage}>
            {stage ? formatStage(stage.bbch, t) : t('phenology.noStage')}
          </Text>
          {stage && !isNarrow && (
            <View style={styles.progressSlot}>
              <View style={styles.progress}>
                <ProgressBar fraction={getSeasonProgress(stage.bbch)} color={color} />
              </View>
            </View>
          )}
        </Inline>
        <Inline wraps gap="xs" style={styles.badges}>
          <Extensions point="plotBadge" props={{ plot, variant: 'card' }} />
        </Inline>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  details: { gap: 2 },
  badges: { rowGap: 0 },
  stage: { flexShrink: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
  progressSlot: { flex: 1, minWidth: 24, alignItems: 'flex-end' },
  progress: { width: '100%', maxWidth: 84 },
});
