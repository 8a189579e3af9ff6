import { useState } from 'react';

import { Button, Row, RowGroup } from '@/components';
import type { ImportQuestion } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useIsOffline } from '@/store';

import { EpsgCodeButton } from './EpsgCodeButton';
import { ImportFrame, StepHeading } from './ImportFrame';
import { listAnswers } from './questions';
import type { ImportFlow } from './use-import-flow';

/** No answer is preselected, because a wrong one stores wrong values without an error. */
export function QuestionStep({ flow, question }: { flow: ImportFlow; question: ImportQuestion }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const [answer, setAnswer] = useState<string>();
  const { parameter, value } = question;
  return (
    <ImportFrame
      flow={flow}
      footer={
        <Button
          label={t('imports.continue')}
          isDisabled={answer === undefined || isOffline}
          onPress={() => flow.changeOptions({ [parameter]: answer })}
        />
      }
    >
      <StepHeading
        title={t(`imports.questions.${parameter}.title`, { value })}
        message={t(`imports.questions.${parameter}.message`)}
      />
      <RowGroup>
        {listAnswers(question, formatter).map((option) => (
          <Row
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === answer}
            onPress={() => setAnswer(option.value)}
          />
        ))}
      </RowGroup>
      {parameter === 'epsgCode' && <EpsgCodeButton flow={flow} label={t('imports.epsg.other')} />}
    </ImportFrame>
  );
}
