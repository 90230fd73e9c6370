import { clamp } from 'react-native-reanimated';

import { SPACING } from '../../theme/metrics';

export const PHOTO_COLUMN_COUNT = 3;
export const PHOTO_GAP = SPACING.sm;

/** A drag in progress. `x` runs from the start edge, so that it holds in both layout directions. */
export interface PhotoDrag {
  sourceIndex: number;
  targetIndex: number;
  x: number;
  y: number;
}

/** `cellSize` is the side of a tile plus one gap. */
export function getCellPosition(index: number, cellSize: number): { x: number; y: number } {
  'worklet';
  return { x: (index % PHOTO_COLUMN_COUNT) * cellSize, y: Math.floor(index / PHOTO_COLUMN_COUNT) * cellSize };
}

export function findNearestCellIndex(
  { x, y }: { x: number; y: number },
  cellSize: number,
  photoCount: number,
): number {
  'worklet';
  const columnIndex = clamp(Math.round(x / cellSize), 0, PHOTO_COLUMN_COUNT - 1);
  const rowIndex = clamp(Math.round(y / cellSize), 0, Math.ceil(photoCount / PHOTO_COLUMN_COUNT) - 1);
  return Math.min(rowIndex * PHOTO_COLUMN_COUNT + columnIndex, photoCount - 1);
}

/** Returns the cell to which the tile at `index` moves to make room for the dragged tile. */
export function getDisplacedIndex(index: number, drag: PhotoDrag | null): number {
  'worklet';
  if (drag && index > drag.sourceIndex && index <= drag.targetIndex) {
    return index - 1;
  }
  if (drag && index < drag.sourceIndex && index >= drag.targetIndex) {
    return index + 1;
  }
  return index;
}
