import { useState } from 'react';
import { SHEET_INDICES } from './useMapLayout';

interface SheetIndex {
  index: number;
  setIndex(index: number): void;
  /** A selection opens the sheet halfway. Without one, it returns to where it was, but leaves the map visible. */
  setHasSelection(hasSelection: boolean): void;
}

export function useSheetIndex(initialIndex: number): SheetIndex {
  const [overviewIndex, setOverviewIndex] = useState(initialIndex);
  const [selectionIndex, setSelectionIndex] = useState<number | null>(null);
  return {
    index: selectionIndex ?? overviewIndex,
    setIndex: selectionIndex === null ? setOverviewIndex : setSelectionIndex,
    setHasSelection(hasSelection) {
      setSelectionIndex(hasSelection ? SHEET_INDICES.half : null);
      setOverviewIndex(Math.min(overviewIndex, SHEET_INDICES.half));
    },
  };
}
