import { useState } from 'react';

import { isInRegion } from '@/components';
import type { PlotGeometry } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { MapMarker } from '@/platform';
import { useTheme } from '@/theme';

import { type EditorProps, EditorScreen } from './EditorScreen';
import { Handle } from './Handle';
import { OutlineActions, OutlineStatus, RingChips } from './OutlineControls';
import { buildPolygons } from '../../geometry';
import { useOutlineEditor } from '../../hooks/use-outline-editor';

/** An imported outline can have thousands of vertices; their handles appear after zooming in. */
const MAX_HANDLE_COUNT = 80;

interface OutlineEditorProps extends EditorProps {
  initialGeometry: PlotGeometry | null;
  onConfirm(geometry: PlotGeometry): void;
}

export function OutlineEditor({ initialGeometry, onConfirm, ...screen }: OutlineEditorProps) {
  const t = useTranslate();
  const editor = useOutlineEditor(initialGeometry);
  const { activeRing, geometry } = editor;
  const [region, setRegion] = useState(screen.initialRegion);
  const color = useTheme().colors[geometry || editor.isIncomplete ? 'primary' : 'error'];

  const handles = activeRing.map((coordinate, index): MapMarker => ({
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

  return (
    <EditorScreen
      {...screen}
      title={t(initialGeometry ? 'plotLocation.editOutline' : 'plotLocation.drawOutline')}
      hint={t(needsZoom ? 'plotLocation.zoomHint' : 'plotLocation.outlineHint')}
      isDirty={editor.canUndo}
      map={{
        label: t('plotLocation.outlineMap'),
        markers: needsZoom ? [] : visibleHandles,
        polygons: buildPolygons('draft', editor.parts, color),
        polylines: activeRing.length === 2 ? [{ id: 'edge', coordinates: activeRing, color }] : [],
        onPress: editor.addVertex,
        onRegionChange: setRegion,
      }}
      overlay={geometry && <RingChips editor={editor} />}
    >
      <OutlineStatus editor={editor} />
      <OutlineActions
        editor={editor}
        onDone={() => (geometry && editor.canUndo ? onConfirm(geometry) : screen.onClose())}
      />
    </EditorScreen>
  );
}
