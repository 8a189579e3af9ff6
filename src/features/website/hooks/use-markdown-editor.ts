import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { PageForm } from './use-page-form';
import type { EditorState, MarkdownEdit, TextSelection } from '../markdown-edits';

export interface MarkdownEditor {
  isFocused: boolean;
  inputProps: Pick<
    TextInputProps,
    'selection' | 'onSelectionChange' | 'onChange' | 'onFocus' | 'onBlur'
  >;
  getState(): EditorState;
  applyEdit(edit: MarkdownEdit): void;
}

/** Connects the formatting toolbar to the selection of the form's `bodyMd` input. */
export function useMarkdownEditor(form: PageForm): MarkdownEditor {
  const selectionRef = useRef<TextSelection>(undefined);
  // Set only for the render after an edit: a permanently controlled selection lags behind typing.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const [isFocused, setIsFocused] = useState(false);

  function getState(): EditorState {
    const text = form.getValues('bodyMd');
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    return {
      text,
      selection: { start: Math.min(start, text.length), end: Math.min(end, text.length) },
    };
  }

  function applyEdit(edit: MarkdownEdit): void {
    const { text, selection } = edit(getState());
    form.setFocus('bodyMd');
    form.setValue('bodyMd', text);
    selectionRef.current = selection;
    setForcedSelection(selection);
  }

  return {
    isFocused,
    getState,
    applyEdit,
    inputProps: {
      selection: forcedSelection,
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
      onChange: () => setForcedSelection(undefined),
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
