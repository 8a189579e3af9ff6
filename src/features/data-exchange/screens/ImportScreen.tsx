import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { ImportResource } from '@/components';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { requestConfirmation } from '@/store';

import { UnavailableScreen } from './UnavailableScreen';
import { ColumnsStep } from '../imports/ColumnsStep';
import { FileStep } from '../imports/FileStep';
import { listPermittedImports } from '../imports/import-resources';
import { QuestionStep } from '../imports/QuestionStep';
import { ReviewStep } from '../imports/ReviewStep';
import { SummaryStep } from '../imports/SummaryStep';
import { type ImportFlow, useImportFlow } from '../imports/use-import-flow';

export function ImportScreen() {
  const params = useRouteParams<'Import'>();
  const resource = listPermittedImports(useCompany().permissions).find(
    (name) => name === params.resource,
  );
  return resource ? <ImportSteps key={resource} resource={resource} /> : <UnavailableScreen />;
}

/** Makes Back return to the previous step, and asks before leaving a running import. */
function useStepwiseBack({ draft, progress, returnToPreviousStep }: ImportFlow): void {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirmLeaving = () =>
    requestConfirmation({
      title: t('imports.leave.title'),
      message: t('imports.leave.message'),
      confirmLabel: t('imports.leave.confirm'),
    });
  usePreventRemove(draft !== undefined && draft.step !== 'summary', async ({ data }) => {
    if (!progress) {
      returnToPreviousStep();
    } else if (!progress.isStoring || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });
}

function ImportSteps({ resource }: { resource: ImportResource }) {
  const flow = useImportFlow(resource);
  useStepwiseBack(flow);
  const { draft } = flow;
  if (!draft) {
    return <FileStep flow={flow} />;
  }
  const {
    sheet,
    headerRow,
    questions: [question],
  } = draft.result;
  switch (draft.step) {
    case 'question':
      return question && <QuestionStep key={question.parameter} flow={flow} question={question} />;
    case 'columns':
      return <ColumnsStep key={`${sheet} ${headerRow}`} flow={flow} draft={draft} />;
    case 'review':
      return <ReviewStep flow={flow} draft={draft} />;
    case 'summary':
      return <SummaryStep flow={flow} draft={draft} />;
  }
}
