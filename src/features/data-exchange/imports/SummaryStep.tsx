import { Button, EmptyState, Row, RowGroup, Text } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { IMPORTS } from './import-resources';
import { ImportFrame, type StepProps } from './ImportFrame';
import { ProblemList } from './ProblemList';

export function SummaryStep({ flow, draft }: StepProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { resource } = flow;
  const { createdCount, skippedCount, invalidCount, errors } = draft.result;
  const renderCount = (count: number) => (
    <Text variant="heading">{formatter.formatNumber(count)}</Text>
  );
  return (
    <ImportFrame
      flow={flow}
      footer={
        <>
          <Button
            label={t(`imports.resources.${resource}.view`)}
            onPress={() => navigation.navigate(...IMPORTS[resource].listRoute)}
          />
          <Button
            variant="secondary"
            label={t('imports.summary.importAnother')}
            onPress={flow.restart}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark-done"
        color="success"
        title={t(`imports.resources.${resource}.done`, {
          count: createdCount,
          created: formatter.formatNumber(createdCount),
        })}
        message={t('imports.summary.message')}
      />
      {skippedCount + invalidCount > 0 && (
        <RowGroup>
          {skippedCount > 0 && (
            <Row
              icon="copy-outline"
              iconColor="textMuted"
              title={t('imports.review.duplicates')}
              trailing={renderCount(skippedCount)}
            />
          )}
          {invalidCount > 0 && (
            <Row
              icon="remove-circle-outline"
              iconColor="textMuted"
              title={t('imports.summary.leftOut')}
              trailing={renderCount(invalidCount)}
            />
          )}
        </RowGroup>
      )}
      <ProblemList errors={errors} />
    </ImportFrame>
  );
}
