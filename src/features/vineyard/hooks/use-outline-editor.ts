import { useMemo, useState } from 'react';

import type { PlotGeometry } from '@/core/api';
import type { Coordinate } from '@/platform';

import { buildGeometry, computeAreaHa, listRings, type PlotPart, type Ring } from '../geometry';
import {
  crossesRing,
  groupRings,
  insertVertex,
  MIN_VERTEX_COUNT,
  removeRing,
} from '../outline-editing';
import { MAX_AREA_HA } from '../plots.schema';

interface Draft {
  /** The outer rings and the holes; their nesting tells which is which. */
  rings: Ring[];
  /** The element of `rings` that is being edited. */
  activeRing: Ring;
  /** A new ring takes vertices in tap order; an existing one takes them into its nearest edge. */
  isNew: boolean;
}

function startRing(rings: Ring[]): Draft {
  const activeRing: Ring = [];
  return { rings: [...rings, activeRing], activeRing, isNew: true };
}

function buildDraft(rings: Ring[], activeRing = rings[0]): Draft {
  return activeRing ? { rings, activeRing, isNew: false } : startRing([]);
}

/** Checks only `activeRing`, since another ring can be selected only while the outline is valid. */
function validateDraft({ rings, activeRing }: Draft, parts: PlotPart[]) {
  if (activeRing.length < MIN_VERTEX_COUNT) {
    return { errorKey: 'fieldErrors.too_few_vertices' } as const;
  }
  if (crossesRing(activeRing, activeRing)) {
    return { errorKey: 'fieldErrors.self_intersection' } as const;
  }
  if (rings.some((ring) => ring !== activeRing && crossesRing(activeRing, ring))) {
    return { errorKey: 'plotLocation.ringsCross' } as const;
  }
  const geometry = buildGeometry(parts);
  const areaHa = computeAreaHa(geometry);
  return areaHa > 0 && areaHa <= MAX_AREA_HA
    ? { geometry, areaHa }
    : ({ errorKey: 'fieldErrors.area_range' } as const);
}

/** The state of an outline that is being drawn, with its undo history. */
export function useOutlineEditor(geometry: PlotGeometry | null) {
  const [draft, setDraft] = useState(() => buildDraft(listRings(geometry)));
  const [undoStack, setUndoStack] = useState<Draft[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { rings, activeRing } = draft;
  const parts = useMemo(
    () => groupRings(rings.filter((ring) => ring.length >= MIN_VERTEX_COUNT)),
    [rings],
  );

  const showDraft = (next: Draft) => {
    setDraft(next);
    setSelectedIndex(null);
  };
  const commitDraft = (next: Draft) => {
    setUndoStack([...undoStack, draft]);
    showDraft(next);
  };
  const commitRing = (next: Ring) =>
    commitDraft({
      ...draft,
      rings: rings.map((ring) => (ring === activeRing ? next : ring)),
      activeRing: next,
    });

  return {
    ...useMemo(() => validateDraft(draft, parts), [draft, parts]),
    rings,
    activeRing,
    parts,
    selectedIndex,
    canUndo: undoStack.length > 0,
    isIncomplete: activeRing.length < MIN_VERTEX_COUNT,
    getRingKind: (ring: Ring) =>
      parts.some(({ holes }) => holes.includes(ring)) ? 'hole' : 'part',
    toggleVertex: (index: number) => setSelectedIndex(index === selectedIndex ? null : index),
    addVertex: (vertex: Coordinate) =>
      commitRing(draft.isNew ? [...activeRing, vertex] : insertVertex(activeRing, vertex)),
    moveVertex: (movedIndex: number, moved: Coordinate) =>
      commitRing(activeRing.map((vertex, index) => (index === movedIndex ? moved : vertex))),
    removeSelectedVertex: () =>
      commitRing(activeRing.filter((_, index) => index !== selectedIndex)),
    selectRing: (ring: Ring) => showDraft(buildDraft(rings, ring)),
    addRing: () => commitDraft(startRing(rings)),
    removeActiveRing: () => commitDraft(buildDraft(removeRing(rings, activeRing))),
    undoChange() {
      showDraft(undoStack.at(-1) ?? draft);
      setUndoStack(undoStack.slice(0, -1));
    },
  } as const;
}

export type OutlineEditorState = ReturnType<typeof useOutlineEditor>;
