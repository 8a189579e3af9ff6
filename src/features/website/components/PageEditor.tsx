import { use, useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import {
  confirmDiscard,
  contentWidthStyle,
  Inline,
  Notice,
  Screen,
  ScreenFooter,
  ScrollContent,
  SegmentedControl,
  Stack,
  useKeyboardOverlap,
  WideScreenContext,
} from '@/components';
import type { Page } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useSyncStatus } from '@/core/offline';
import { useValueQuery } from '@/core/queries';
import { sizes, spacing } from '@/theme';

import { ExactPreview } from './ExactPreview';
import { InstantPreview } from './InstantPreview';
import { MarkdownToolbar } from './MarkdownToolbar';
import { PageActions } from './PageActions';
import { PageFields } from './PageFields';
import { PageMenu } from './PageMenu';
import { PageNotices } from './PageNotices';
import { useMarkdownEditor } from '../hooks/use-markdown-editor';
import { type PageFormState, usePageForm } from '../hooks/use-page-form';
import { getPublicationState } from '../page-values';
import { siteQuery } from '../website.api';
import type { PageValues } from '../website.schema';

const MODES = ['write', 'instant', 'exact'] as const;
/** Keeps the caret above the footer, which is attached to the keyboard. */
const CARET_OFFSET = 110;
/** A long body pushes the errors of these fields off screen, so the footer repeats them. */
const OFF_SCREEN_FIELDS = ['bodyMd', 'description', 'coverImageId'] as const;

type EditorMode = (typeof MODES)[number];

export function PageEditor({ loadedPage }: { loadedPage?: Page }) {
  const t = useTranslate();
  const keyboardOverlap = useKeyboardOverlap();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const state = usePageForm(loadedPage);
  const { form, page, hasUnsavedEdits } = state;
  const editor = useMarkdownEditor(form);
  const syncStatus = useSyncStatus(page?.id ?? '');
  const [mode, setMode] = useState<EditorMode>('write');
  const [hasRecoveredEdits, setHasRecoveredEdits] = useState(hasUnsavedEdits);
  if (hasRecoveredEdits && !hasUnsavedEdits) {
    setHasRecoveredEdits(false);
  }
  const { errors } = form.formState;
  const invalidField = OFF_SCREEN_FIELDS.find((field) => errors[field]);
  const errorMessage =
    form.errorMessage ??
    (invalidField && joinDetails(t(`fields.page.${invalidField}`), errors[invalidField]?.message));

  const changeMode = (nextMode: EditorMode) => {
    Keyboard.dismiss();
    setMode(nextMode);
  };
  const discardEdits = async () => {
    if (await confirmDiscard()) {
      state.discardEdits();
    }
  };

  return (
    <Screen
      isWide
      title={t(page ? 'pages.editPage' : 'pages.newPage')}
      subtitle={joinDetails(
        page && t(`pages.states.${getPublicationState(page)}`),
        hasUnsavedEdits ? t('pages.unsavedEdits') : syncStatus === 'pending' && t('sync.notSent'),
      )}
      actions={
        page && <PageMenu page={page} onDiscardEdits={hasUnsavedEdits ? discardEdits : undefined} />
      }
      toolbar={
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`pageEditor.modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
      }
    >
      {mode === 'write' ? (
        <Inline gap="none" align="stretch" fills style={styles.panes}>
          <Stack fills>
            <KeyboardAwareScrollView
              bottomOffset={CARET_OFFSET}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[contentWidthStyle, styles.fields]}
            >
              <PageNotices
                state={state}
                hasRecoveredEdits={hasRecoveredEdits}
                onDiscardEdits={discardEdits}
              />
              <PageFields form={form} editor={editor} />
            </KeyboardAwareScrollView>
          </Stack>
          <PreviewPane state={state} />
        </Inline>
      ) : (
        <EditorPreview state={state} isExact={mode === 'exact'} />
      )}
      <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
        <ScreenFooter>
          {errorMessage !== undefined && <Notice message={errorMessage} />}
          {mode === 'write' && (
            <MarkdownToolbar editor={editor} isKeyboardVisible={isKeyboardVisible} />
          )}
          <Stack style={isKeyboardVisible && editor.isFocused && styles.hidden}>
            <PageActions state={state} onInvalid={() => setMode('write')} />
          </Stack>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

/** Follows the text as it is typed, on a screen that is wide enough for both. */
function PreviewPane({ state }: { state: PageFormState }) {
  return (
    use(WideScreenContext) && (
      <Stack fills>
        <EditorPreview state={state} isExact={false} />
      </Stack>
    )
  );
}

function EditorPreview({
  state: { form, page },
  isExact,
}: {
  state: PageFormState;
  isExact: boolean;
}) {
  const t = useTranslate();
  const site = useValueQuery(siteQuery, undefined).data;
  const values = useDeferredValue(
    useWatch({ control: form.control, compute: (current: PageValues) => current }),
  );
  const { title, slug, description, ...content } = values;

  return isExact ? (
    <ExactPreview
      url={site && `${site.url}/${slug}`}
      request={{
        ...content,
        pageId: page?.id,
        title: title.trim() || t('pages.untitled'),
        description: description.trim() || null,
      }}
    />
  ) : (
    <ScrollContent>
      <Stack style={styles.preview}>
        <InstantPreview content={values} />
      </Stack>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  panes: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxWideContentWidth },
  preview: { ...contentWidthStyle, paddingHorizontal: 0 },
  fields: { gap: spacing.md, paddingBottom: spacing.xl },
  hidden: { display: 'none' },
});
