import { useMemo, useState } from 'react';

import type { PlotGeometry } from '@/core/api';
import type { Coordinate } from '@/platform';

import { buildGeometry, computeAreaHa, listParts, type PlotPart } from '../geometry';
import { hasSelfIntersection, insertVertex, MIN_VERTEX_COUNT } from '../outline-editing';
import { MAX_AREA_HA } from '../plots.schema';

interface Draft {
  /** The part whose outer ring is edited. Its holes and `otherParts` are preserved. */
  part: PlotPart;
  otherParts: PlotPart[];
  /** A new ring takes vertices in tap order; an existing one takes them into its nearest edge. */
  isNew: boolean;
}

const EMPTY_DRAFT: Draft = { part: { outline: [], holes: [] }, otherParts: [], isNew: true };

function buildInitialDraft(geometry: PlotGeometry | null): Draft {
  const [part, ...otherParts] = listParts(geometry);
  return part ? { part, otherParts, isNew: false } : EMPTY_DRAFT;
}

function evaluateDraft({ part, otherParts }: Draft) {
  if (part.outline.length < MIN_VERTEX_COUNT) {
    return { errorCode: 'too_few_vertices' } as const;
  }
  if (hasSelfIntersection(part.outline)) {
    return { errorCode: 'self_intersection' } as const;
  }
  const geometry = buildGeometry([part, ...otherParts]);
  const areaHa = computeAreaHa(geometry);
  return areaHa > 0 && areaHa <= MAX_AREA_HA
    ? { geometry, areaHa }
    : ({ errorCode: 'area_range' } as const);
}

/** The state of an outline that is being drawn, with its undo history. */
export function useOutlineEditor(geometry: PlotGeometry | null) {
  const [history, setHistory] = useState(() => [buildInitialDraft(geometry)]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const draft = history.at(-1) ?? EMPTY_DRAFT;
  const { part, otherParts } = draft;
  const { outline } = part;

  const replaceHistory = (drafts: Draft[]) => {
    setHistory(drafts);
    setSelectedIndex(null);
  };
  const pushOutline = (next: Coordinate[]) =>
    replaceHistory([...history, { ...draft, part: { ...part, outline: next } }]);

  return {
    ...useMemo(() => evaluateDraft(draft), [draft]),
    part,
    otherParts,
    selectedIndex,
    canUndo: history.length > 1,
    toggleVertex: (index: number) => setSelectedIndex(index === selectedIndex ? null : index),
    addVertex: (vertex: Coordinate) =>
      pushOutline(draft.isNew ? [...outline, vertex] : insertVertex(outline, vertex)),
    moveVertex: (movedIndex: number, moved: Coordinate) =>
      pushOutline(outline.map((vertex, index) => (index === movedIndex ? moved : vertex))),
    removeSelectedVertex: () => pushOutline(outline.filter((_, index) => index !== selectedIndex)),
    selectNextPart() {
      const [nextPart = part, ...remainingParts] = [...otherParts, part];
      replaceHistory([...history, { part: nextPart, otherParts: remainingParts, isNew: false }]);
    },
    clearOutline: () => replaceHistory([...history, EMPTY_DRAFT]),
    undoChange: () => replaceHistory(history.slice(0, -1)),
  };
}

export type OutlineEditorState = ReturnType<typeof useOutlineEditor>;
