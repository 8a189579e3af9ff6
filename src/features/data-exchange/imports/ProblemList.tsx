import { Row, SectionTitle, Text } from '@/components';
import type { ImportError } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ExpandableRows } from '@/features/reports';

import { describeRowError } from './import-texts';

const MAX_REPORTED_ERROR_COUNT = 1000;

export function ProblemList({ errors }: { errors: ImportError[] }) {
  const t = useTranslate();
  const renderError = (error: ImportError, index: number) => {
    const { row, field, value } = error;
    const cause = describeRowError(error);
    return (
      <Row
        key={index}
        icon="alert-circle-outline"
        iconColor="error"
        title={joinDetails(
          row !== null && t('imports.review.row', { row }),
          field && t(`imports.fields.${field}`),
        )}
        subtitle={value ? t('imports.review.valueWithCause', { value, cause }) : cause}
      />
    );
  };
  return (
    errors.length > 0 && (
      <>
        <SectionTitle title={t('imports.review.problems')} color="error" />
        <ExpandableRows items={errors} renderItem={renderError} />
        <Text variant="caption" color="textSubtle">
          {t(
            errors.length < MAX_REPORTED_ERROR_COUNT
              ? 'imports.review.fixHint'
              : 'imports.review.truncatedProblems',
          )}
        </Text>
      </>
    )
  );
}
