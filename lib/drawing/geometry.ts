import type { Size } from "@/lib/device/images";
import type { Point } from "@/shared/sketch";

export interface Box extends Size {
  x: number;
  y: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

/** Pairs each point with its successor; the last point pairs with itself. */
export function getSegments(points: Point[]): [Point, Point][] {
  return points.map((point, index) => [point, points[index + 1] ?? point]);
}

export function getDistanceToSegment(point: Point, [start, end]: [Point, Point]): number {
  const squaredLength = getDistance(start, end) ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const dotProduct =
    (point[0] - start[0]) * (end[0] - start[0]) + (point[1] - start[1]) * (end[1] - start[1]);
  return getDistance(
    point,
    interpolatePoint(start, end, clampValue(dotProduct / squaredLength, 0, 1)),
  );
}

/** `points` must not be empty. */
export function getBoundingBox(points: Point[], padding = 0): Box {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {
    x,
    y,
    width: Math.max(...xValues) + padding - x,
    height: Math.max(...yValues) + padding - y,
  };
}

export function isInsideBox([x, y]: Point, box: Box): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Converts a touch on a view `scale` times the canvas. One decimal keeps `strokesJson` small. */
export function convertToCanvasPoint([x, y]: Point, scale: number, canvasSize: Size): Point {
  const convertCoordinate = (value: number, max: number) =>
    Math.round(clampValue(value / scale, 0, max) * 10) / 10;
  return [convertCoordinate(x, canvasSize.width), convertCoordinate(y, canvasSize.height)];
}
