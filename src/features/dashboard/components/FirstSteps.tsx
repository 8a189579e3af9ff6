import { StyleSheet } from 'react-native';

import { Button, ProgressBar, Row, RowGroup, SectionTitle, Stack, Text } from '@/components';
import type { FirstStep } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { showSnackbar } from '@/store';
import { spacing } from '@/theme';

import { FIRST_STEPS, setFirstStepsHidden } from '../first-steps';

const VISIBLE_STEP_COUNT = 4;

export function FirstSteps({ steps }: { steps: FirstStep[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { membershipId } = useCompany();
  const openSteps = steps.filter((step) => !step.done);
  const doneCount = steps.length - openSteps.length;

  const hideSteps = () => {
    setFirstStepsHidden(membershipId, true);
    showSnackbar(t('firstSteps.hidden'), {
      label: t('actions.undo'),
      onPress: () => setFirstStepsHidden(membershipId, false),
    });
  };

  return (
    <>
      <SectionTitle
        title={t('firstSteps.title')}
        action={<Button variant="text" label={t('firstSteps.hide')} onPress={hideSteps} />}
      />
      <RowGroup>
        <Stack gap="sm" style={styles.progress}>
          <Text variant="captionStrong" color="textMuted">
            {t('firstSteps.progress', { done: doneCount, total: steps.length })}
          </Text>
          <ProgressBar fraction={doneCount / steps.length} />
        </Stack>
        {openSteps.slice(0, VISIBLE_STEP_COUNT).map(({ kind }) => (
          <Row
            key={kind}
            icon={FIRST_STEPS[kind].icon}
            iconColor={FIRST_STEPS[kind].color}
            title={t(`firstSteps.steps.${kind}.title`)}
            subtitle={t(`firstSteps.steps.${kind}.description`)}
            onPress={() => navigation.navigate(...FIRST_STEPS[kind].route)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
