import { StyleSheet } from 'react-native';

import { Badge, Button, Card, IconBox, Inline, ProgressBar, Text } from '@/components';
import type { ExplainedRisk, Plot } from '@/core/api';
import { useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import type { AdviceProps } from '../advice-topics';
import { useSuggestedTask } from '../hooks/use-suggested-task';
import { getTaskDueDate, isRaised, LEVEL_COLORS, RISK_ICONS, sortByUrgency } from '../risks';

const MAX_PRESSURE_INDEX = 100;

export function RiskList({ plot, advice }: AdviceProps) {
  return sortByUrgency(advice.risks).map((risk) => (
    <RiskCard key={risk.kind} plot={plot} risk={risk} />
  ));
}

function RiskCard({ plot, risk }: { plot: Plot; risk: ExplainedRisk }) {
  const t = useTranslate();
  const { kind, level, reason, message } = risk;
  const color = LEVEL_COLORS[level];
  const { isPlanned, onPress } = useSuggestedTask(plot, {
    type: kind === 'frost' ? 'other' : 'spraying',
    title: t(`risks.taskTitles.${kind}`),
    dueDate: getTaskDueDate(risk, useToday()),
    note: message,
  });

  return (
    <Card>
      <Inline>
        <IconBox name={RISK_ICONS[kind]} color={color} />
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`risks.kinds.${kind}`)}
        </Text>
        <Badge color={color} label={t(`risks.levels.${level}`)} />
      </Inline>
      <Text color="textMuted">{message}</Text>
      {reason.code === 'pressure_index' && (
        <ProgressBar fraction={reason.index / MAX_PRESSURE_INDEX} color={color} />
      )}
      {isRaised(risk) && (
        <Button
          variant="secondary"
          icon={isPlanned ? 'checkmark' : 'add'}
          label={t(isPlanned ? 'advice.openTask' : 'advice.createTask')}
          onPress={onPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
