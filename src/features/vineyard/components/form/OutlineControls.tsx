import { StyleSheet } from 'react-native';

import { Button, Chip, ChipBar, IconButton, Inline, Stack, Text } from '@/components';
import { useFormatter } from '@/core/format';
import { type TranslationKey, useTranslate } from '@/core/i18n';
import { spacing, typography, useFontScale } from '@/theme';

import type { OutlineEditorState } from '../../hooks/use-outline-editor';
import { formatArea } from '../../vineyard-format';

interface ControlProps {
  editor: OutlineEditorState;
}

/** Selects the part or hole to edit, or starts another one. */
export function RingChips({ editor }: ControlProps) {
  const t = useTranslate();
  const { rings, getRingKind } = editor;
  return (
    <ChipBar>
      <Chip icon="add" label={t('plotLocation.addRing')} onPress={editor.addRing} />
      {rings.length > 1 &&
        rings.map((ring, index) => {
          const kind = getRingKind(ring);
          const number = rings.filter((other) => getRingKind(other) === kind).indexOf(ring) + 1;
          return (
            <Chip
              key={index}
              label={t(`plotLocation.rings.${kind}`, { number })}
              isSelected={ring === editor.activeRing}
              onPress={() => editor.selectRing(ring)}
            />
          );
        })}
    </ChipBar>
  );
}

export function OutlineStatus({ editor }: ControlProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  // Two lines of text high, so that the map keeps its size when the status changes.
  const minHeight = 2 * typography.body.lineHeight * useFontScale();
  const isAddingRing = editor.isIncomplete && editor.rings.length > 1;
  return (
    <Stack aria-live="polite" gap="none" justify="center" style={{ minHeight }}>
      {editor.errorKey === undefined ? (
        <Inline justify="space-between">
          <Text variant="title">{formatArea(editor.areaHa, formatter)}</Text>
          <Text color="textSubtle">
            {t('plotLocation.cornerCount', { count: editor.activeRing.length })}
          </Text>
        </Inline>
      ) : (
        <Text color={editor.isIncomplete ? 'textMuted' : 'error'}>
          {t(isAddingRing ? 'plotLocation.ringHint' : editor.errorKey)}
        </Text>
      )}
    </Stack>
  );
}

function getRemoveRingKey(editor: OutlineEditorState): TranslationKey {
  if (editor.rings.length === 1) {
    return 'plotLocation.startOver';
  }
  return editor.isIncomplete
    ? 'actions.cancel'
    : `plotLocation.removeRing.${editor.getRingKind(editor.activeRing)}`;
}

export function OutlineActions({ editor, onDone }: ControlProps & { onDone(): void }) {
  const t = useTranslate();
  return (
    <Inline wraps gap="sm">
      <IconButton
        icon="arrow-undo-outline"
        label={t('actions.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      {editor.selectedIndex === null ? (
        <Button
          variant="secondary"
          label={t(getRemoveRingKey(editor))}
          isDisabled={editor.rings.every((ring) => ring.length === 0)}
          onPress={editor.removeActiveRing}
          style={styles.button}
        />
      ) : (
        <Button
          variant="destructive"
          label={t('plotLocation.removeCorner')}
          onPress={editor.removeSelectedVertex}
          style={styles.button}
        />
      )}
      <Button
        label={t('actions.done')}
        isDisabled={!editor.geometry}
        onPress={onDone}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
