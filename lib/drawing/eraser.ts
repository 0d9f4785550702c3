import type { Size } from "@/lib/device/images";
import { filterRows } from "@/lib/store/rows";
import type { Point, Stroke } from "@/shared/sketch";
import {
  getBoundingBox,
  getDistance,
  getDistanceToSegment,
  getSegments,
  interpolatePoint,
  isInsideBox,
} from "./geometry";
import { layOutLabel } from "./labels";
import { getArrowPoints } from "./paths";

export const ERASER_RADIUS = 24;

/** A fast swipe has few touch samples; this adds points so that it cannot jump over a stroke. */
function fillGaps(points: Point[]): Point[] {
  return getSegments(points).flatMap(([start, end]) => {
    const count = Math.max(1, Math.ceil(getDistance(start, end) / ERASER_RADIUS));
    return Array.from({ length: count }, (_, index) => interpolatePoint(start, end, index / count));
  });
}

function isTouched(stroke: Stroke, eraserPoints: Point[], canvasSize: Size): boolean {
  if (stroke.type === "label") {
    const { box } = layOutLabel(stroke, canvasSize);
    return eraserPoints.some((point) => isInsideBox(point, box));
  }
  const strokePoints = stroke.type === "pen" ? stroke.points : getArrowPoints(stroke);
  const maxDistance = ERASER_RADIUS + stroke.width / 2;
  const box = getBoundingBox(strokePoints, maxDistance);
  const segments = getSegments(strokePoints);
  return eraserPoints
    .filter((point) => isInsideBox(point, box))
    .some((point) =>
      segments.some((segment) => getDistanceToSegment(point, segment) <= maxDistance),
    );
}

/** Removes whole strokes, so the background stays intact. Returns `strokes` if none is touched. */
export function eraseStrokes(
  strokes: Stroke[],
  gesturePoints: Point[],
  canvasSize: Size,
): Stroke[] {
  const eraserPoints = fillGaps(gesturePoints);
  return filterRows(strokes, (stroke) => !isTouched(stroke, eraserPoints, canvasSize));
}
