import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { IconButton, Inline, Sheet } from '@/components';
import type { SiteImage } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { ImagePickerSheet } from './ImagePickerSheet';
import { InsertImageForm, InsertLinkForm } from './InsertForms';
import type { MarkdownEditor } from '../hooks/use-markdown-editor';
import {
  formatTable,
  getSelectedText,
  insertBlock,
  type MarkdownEdit,
  toggleEmphasis,
  toggleLineStyle,
} from '../markdown-edits';

const TOOLS = [
  { name: 'bold', icon: 'mdi:format-bold' },
  { name: 'italic', icon: 'mdi:format-italic' },
  { name: 'heading', icon: 'mdi:format-title' },
  { name: 'link', icon: 'mdi:link-variant' },
  { name: 'image', icon: 'mdi:image-outline' },
  { name: 'bulletList', icon: 'mdi:format-list-bulleted' },
  { name: 'numberedList', icon: 'mdi:format-list-numbered' },
  { name: 'quote', icon: 'mdi:format-quote-close' },
  { name: 'subheading', icon: 'mdi:format-size' },
  { name: 'table', icon: 'mdi:table' },
] as const;

type OpenSheet =
  | { kind: 'link'; selectedText: string }
  | { kind: 'imagePicker' }
  | { kind: 'image'; image: SiteImage };

interface MarkdownToolbarProps {
  editor: MarkdownEditor;
  isKeyboardVisible: boolean;
}

export function MarkdownToolbar({ editor, isKeyboardVisible }: MarkdownToolbarProps) {
  const t = useTranslate();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const isTypingElsewhere = isKeyboardVisible && !editor.isFocused;

  function applyTool(name: (typeof TOOLS)[number]['name']): void {
    switch (name) {
      case 'bold':
      case 'italic':
        return editor.applyEdit((state) => toggleEmphasis(state, name));
      case 'link':
        return setSheet({ kind: 'link', selectedText: getSelectedText(editor.getState()) });
      case 'image':
        return setSheet({ kind: 'imagePicker' });
      case 'table': {
        const table = formatTable([1, 2].map((number) => t('pageEditor.column', { number })));
        return editor.applyEdit((state) => insertBlock(state, table));
      }
      default:
        return editor.applyEdit((state) => toggleLineStyle(state, name));
    }
  }

  function applySheetEdit(edit: MarkdownEdit): void {
    closeSheet();
    editor.applyEdit(edit);
  }

  return (
    <>
      {!isTypingElsewhere && (
        <Inline
          role="toolbar"
          aria-label={t('pageEditor.formatting')}
          gap="none"
          style={styles.bar}
        >
          <ScrollView
            horizontal
            persistentScrollbar
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.tools}
          >
            {TOOLS.map(({ name, icon }) => (
              <IconButton
                key={name}
                variant="plain"
                icon={icon}
                label={t(`pageEditor.tools.${name}`)}
                onPress={() => applyTool(name)}
              />
            ))}
          </ScrollView>
          {isKeyboardVisible && (
            <IconButton
              variant="text"
              icon="mdi:keyboard-close-outline"
              label={t('pageEditor.hideKeyboard')}
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </Inline>
      )}
      <ImagePickerSheet
        isOpen={sheet?.kind === 'imagePicker'}
        onClose={closeSheet}
        title={t('pageEditor.tools.image')}
        onSelect={(image) => setSheet({ kind: 'image', image })}
      />
      {sheet?.kind === 'image' && (
        <Sheet isOpen onClose={closeSheet} title={t('pageEditor.tools.image')}>
          <InsertImageForm image={sheet.image} onInsert={applySheetEdit} />
        </Sheet>
      )}
      {sheet?.kind === 'link' && (
        <Sheet isOpen onClose={closeSheet} title={t('pageEditor.tools.link')}>
          <InsertLinkForm selectedText={sheet.selectedText} onInsert={applySheetEdit} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  tools: { gap: 2, paddingHorizontal: spacing.sm },
});
