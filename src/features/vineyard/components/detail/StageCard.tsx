import { StyleSheet } from 'react-native';

import { Badge, Card, Inline, ProgressBar, Stack, Text } from '@/components';
import type { PhenologyRecord, Plot } from '@/core/api';
import { Extensions } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { formatStageCode, getPhaseProgress, getStageName, PHASES } from '../../stages';

export function StageCard({ plot, record }: { plot: Plot; record: PhenologyRecord | undefined }) {
  const t = useTranslate();
  const formatter = useFormatter();

  return (
    <Card variant="hero">
      <Stack gap={record ? 'none' : 'sm'}>
        <Inline wraps gap="xs" justify="space-between">
          <Text role="heading" variant="overline" color="onHeroMuted">
            {joinDetails(t('phenology.currentStage'), record && formatter.formatDate(record.date))}
          </Text>
          {record && (
            <Badge
              color="onHero"
              label={t('phenology.percentOfPlants', { percent: record.percent })}
            />
          )}
        </Inline>
        <Inline align="baseline">
          {record && (
            <Text variant="display" color="onHero">
              {formatStageCode(record.bbch)}
            </Text>
          )}
          <Text variant="heading" color="onHero" style={styles.name}>
            {record ? getStageName(record.bbch, t) : t('phenology.noStageThisSeason')}
          </Text>
        </Inline>
      </Stack>
      <Inline aria-hidden gap="xs" align="flex-start">
        {PHASES.map((phase) => (
          <Stack key={phase.id} gap="xs" style={styles.phase}>
            <ProgressBar
              fraction={record ? getPhaseProgress(phase, record.bbch) : 0}
              color="heroAccent"
              trackColor="heroTrack"
            />
            <Text variant="caption" color="onHeroMuted" numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(`stages.shortPhases.${phase.id}`)}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Extensions point="plotStage" props={{ plot }} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, phase: { flexGrow: 1, flexShrink: 1 } });
