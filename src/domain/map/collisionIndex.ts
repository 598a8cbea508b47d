import type { Point, Size } from '../geometry/mercator';

const CELL_SIZE = 64;
/** Exceeds the column count of any screen, so that each cell has its own key. */
const CELL_KEYS_PER_ROW = 1024;

interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A set of rectangles, each given by its centre and size. */
export interface CollisionIndex {
  addRectangle(center: Point, size: Size): void;
  intersectsRectangle(center: Point, size: Size): boolean;
  /** Returns false, and adds nothing, when the rectangle intersects another. */
  addRectangleIfFree(center: Point, size: Size): boolean;
  containsPoint(point: Point): boolean;
}

function createRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

function getCellKeys({ left, top, right, bottom }: Rectangle): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
    for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
      keys.push(row * CELL_KEYS_PER_ROW + column);
    }
  }
  return keys;
}

/** A uniform grid, so that a query compares only the few rectangles near it. */
export function createCollisionIndex(): CollisionIndex {
  const rectanglesByCell = new Map<number, Rectangle[]>();
  // Zoomed out there is hardly a marker, and this range rules out most of the thousands of dots at once.
  let minX = Infinity;
  let maxX = -Infinity;

  function addRectangle(center: Point, size: Size): void {
    const rectangle = createRectangle(center, size);
    minX = Math.min(minX, rectangle.left);
    maxX = Math.max(maxX, rectangle.right);
    for (const key of getCellKeys(rectangle)) {
      rectanglesByCell.set(key, [...(rectanglesByCell.get(key) ?? []), rectangle]);
    }
  }

  function intersectsRectangle(center: Point, size: Size): boolean {
    const rectangle = createRectangle(center, size);
    return getCellKeys(rectangle).some((key) =>
      rectanglesByCell.get(key)?.some((other) => hasOverlap(rectangle, other)),
    );
  }

  return {
    addRectangle,
    intersectsRectangle,
    addRectangleIfFree(center, size) {
      const isFree = !intersectsRectangle(center, size);
      if (isFree) addRectangle(center, size);
      return isFree;
    },
    containsPoint({ x, y }) {
      if (x <= minX || x >= maxX) return false;
      const key = Math.floor(y / CELL_SIZE) * CELL_KEYS_PER_ROW + Math.floor(x / CELL_SIZE);
      const rectangles = rectanglesByCell.get(key);
      return (
        rectangles?.some(({ left, top, right, bottom }) => x > left && x < right && y > top && y < bottom) ?? false
      );
    },
  };
}
