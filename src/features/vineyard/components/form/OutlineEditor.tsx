import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, isInRegion, Stack, Text } from '@/components';
import type { PlotGeometry } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { MapMarker } from '@/platform';
import { useTheme } from '@/theme';

import { type EditorProps, EditorScreen } from './EditorScreen';
import { Handle } from './Handle';
import { buildPolygons } from '../../geometry';
import { type OutlineEditorState, useOutlineEditor } from '../../hooks/use-outline-editor';
import { MIN_VERTEX_COUNT } from '../../outline-editing';
import { formatArea } from '../../vineyard-format';

/** An imported outline can have thousands of vertices; their handles appear after zooming in. */
const MAX_HANDLE_COUNT = 80;

interface OutlineEditorProps extends EditorProps {
  initialGeometry: PlotGeometry | null;
  onConfirm(geometry: PlotGeometry): void;
}

export function OutlineEditor({ initialGeometry, onConfirm, ...screen }: OutlineEditorProps) {
  const t = useTranslate();
  const editor = useOutlineEditor(initialGeometry);
  const { part, otherParts, geometry } = editor;
  const [region, setRegion] = useState(screen.initialRegion);
  const color = useTheme().colors[editor.errorCode === 'self_intersection' ? 'error' : 'primary'];

  const handles = part.outline.map((coordinate, index): MapMarker => ({
    id: `vertex-${index}`,
    coordinate,
    label: t('plotLocation.corner', { number: index + 1 }),
    content: <Handle isFilled={index === editor.selectedIndex} />,
    onPress: () => editor.toggleVertex(index),
    onDragEnd: (vertex) => editor.moveVertex(index, vertex),
  }));
  const visibleHandles =
    handles.length > MAX_HANDLE_COUNT
      ? handles.filter(({ coordinate }) => isInRegion(coordinate, region))
      : handles;
  const needsZoom = visibleHandles.length > MAX_HANDLE_COUNT;
  const closedParts = [part, ...otherParts].filter(
    ({ outline }) => outline.length >= MIN_VERTEX_COUNT,
  );

  return (
    <EditorScreen
      {...screen}
      title={t(initialGeometry ? 'plotLocation.editOutline' : 'plotLocation.drawOutline')}
      hint={t(needsZoom ? 'plotLocation.zoomHint' : 'plotLocation.outlineHint')}
      isDirty={editor.canUndo}
      map={{
        label: t('plotLocation.outlineMap'),
        markers: needsZoom ? [] : visibleHandles,
        polygons: buildPolygons('draft', closedParts, color),
        polylines:
          part.outline.length === 2 ? [{ id: 'edge', coordinates: part.outline, color }] : [],
        onPress: editor.addVertex,
        onRegionChange: setRegion,
      }}
    >
      <OutlineStatus editor={editor} />
      <Inline gap="sm">
        <OutlineTools editor={editor} />
        <Button
          label={t('actions.done')}
          isDisabled={!geometry}
          onPress={() => (geometry && editor.canUndo ? onConfirm(geometry) : screen.onClose())}
          style={styles.done}
        />
      </Inline>
    </EditorScreen>
  );
}

function OutlineStatus({ editor }: { editor: OutlineEditorState }) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    <Stack aria-live="polite" gap="none" justify="center" style={styles.status}>
      {editor.errorCode === undefined ? (
        <Inline justify="space-between">
          <Text variant="title">{formatArea(editor.areaHa, formatter)}</Text>
          <Text color="textSubtle">
            {t('plotLocation.cornerCount', { count: editor.part.outline.length })}
          </Text>
        </Inline>
      ) : (
        <Text color={editor.errorCode === 'too_few_vertices' ? 'textMuted' : 'error'}>
          {t(`fieldErrors.${editor.errorCode}`)}
        </Text>
      )}
    </Stack>
  );
}

function OutlineTools({ editor }: { editor: OutlineEditorState }) {
  const t = useTranslate();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('actions.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      {editor.otherParts.length > 0 && (
        <IconButton
          icon="copy-outline"
          label={t('plotLocation.nextPart')}
          isDisabled={!editor.geometry}
          onPress={editor.selectNextPart}
        />
      )}
      {editor.selectedIndex === null ? (
        <Button
          variant="secondary"
          label={t('plotLocation.startOver')}
          isDisabled={editor.part.outline.length === 0}
          onPress={editor.clearOutline}
          style={styles.tool}
        />
      ) : (
        <Button
          variant="destructive"
          label={t('plotLocation.removeCorner')}
          onPress={editor.removeSelectedVertex}
          style={styles.tool}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines of text high, so that the map keeps its size when the status changes.
  status: { minHeight: 42 },
  tool: { flexShrink: 1 },
  done: { flexGrow: 1 },
});
