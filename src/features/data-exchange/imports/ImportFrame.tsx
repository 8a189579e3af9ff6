import type { ReactNode } from 'react';

import {
  Inline,
  Notice,
  OfflineNotice,
  ProgressBar,
  Screen,
  ScreenFooter,
  ScrollContent,
  Spinner,
  Stack,
  Text,
} from '@/components';
import { useTranslate } from '@/core/i18n';
import { useIsOffline } from '@/store';

import type { ImportDraft, ImportFlow } from './use-import-flow';

const STEPS = ['file', 'columns', 'review'] as const;
/** The height of the button that the progress replaces. */
const PROGRESS_HEIGHT = 52;

export interface StepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

function getStepIndex(draft: ImportDraft | undefined): number {
  if (!draft || (draft.step === 'question' && draft.result.columns.length === 0)) {
    return STEPS.indexOf('file');
  }
  return STEPS.indexOf(draft.step === 'review' ? 'review' : 'columns');
}

function StepIndicator({ currentIndex }: { currentIndex: number }) {
  const t = useTranslate();
  return (
    <Inline gap="sm" align="flex-start">
      {STEPS.map((step, index) => (
        <Stack key={step} fills gap="xs">
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} trackColor="border" />
          <Text
            variant="label"
            maxFontSizeMultiplier={1.3}
            color={index === currentIndex ? 'primary' : 'textSubtle'}
          >{`${index + 1}. ${t(`imports.steps.${step}`)}`}</Text>
        </Stack>
      ))}
    </Inline>
  );
}

function Progress({ isStoring, uploadedFraction }: NonNullable<ImportFlow['progress']>) {
  const t = useTranslate();
  const processingText = t(isStoring ? 'imports.progress.storing' : 'imports.progress.checking');
  return (
    <Stack
      accessible
      aria-live="polite"
      gap="sm"
      justify="center"
      style={{ minHeight: PROGRESS_HEIGHT }}
    >
      <Inline gap="sm">
        <Spinner />
        <Text variant="bodyStrong">
          {uploadedFraction < 1
            ? t('imports.progress.uploading', { percent: Math.floor(uploadedFraction * 100) })
            : processingText}
        </Text>
      </Inline>
      <ProgressBar fraction={uploadedFraction} />
    </Stack>
  );
}

interface ImportFrameProps {
  flow: ImportFlow;
  /** The step's buttons. The progress of a request replaces them. */
  footer: ReactNode;
  children: ReactNode;
}

export function ImportFrame({
  flow: { resource, draft, progress, errorMessage },
  footer,
  children,
}: ImportFrameProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const isFinished = draft?.step === 'summary';
  return (
    <Screen
      title={t(`imports.resources.${resource}.title`)}
      subtitle={draft?.file.name}
      toolbar={!isFinished && <StepIndicator currentIndex={getStepIndex(draft)} />}
    >
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        {!isFinished && <OfflineNotice />}
        {errorMessage !== undefined && !isOffline && <Notice message={errorMessage} />}
        {progress ? <Progress {...progress} /> : footer}
      </ScreenFooter>
    </Screen>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Stack>
  );
}
