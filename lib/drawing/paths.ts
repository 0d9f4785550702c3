import type { ArrowStroke, PenStroke, Point } from "@/shared/sketch";
import { getSegments, interpolatePoint } from "./geometry";

const ARROWHEAD_ANGLE = Math.PI / 7;

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Smooths touch samples with quadratic curves between their midpoints. One point gives a dot. */
function getPenPathData({ points }: PenStroke): string {
  const commands = getSegments(points).map(([point, nextPoint], index) => {
    const curve = `Q${formatPoint(point)} ${formatPoint(interpolatePoint(point, nextPoint, 0.5))}`;
    // Native renderers skip a path of zero length, so each stroke starts with a short line.
    return index === 0 ? `M${formatPoint(point)}h0.1${curve}` : curve;
  });
  return commands.join("");
}

/** Returns the arrow as one polyline: along the shaft, then out to each side of the head. */
export function getArrowPoints({ start, end, width }: ArrowStroke): Point[] {
  const direction = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const headLength = 28 + 3 * width;
  const getHeadPoint = (angle: number): Point => [
    end[0] - headLength * Math.cos(direction + angle),
    end[1] - headLength * Math.sin(direction + angle),
  ];
  return [start, end, getHeadPoint(ARROWHEAD_ANGLE), end, getHeadPoint(-ARROWHEAD_ANGLE)];
}

export function getPathData(stroke: PenStroke | ArrowStroke): string {
  if (stroke.type === "pen") return getPenPathData(stroke);
  return `M${getArrowPoints(stroke).map(formatPoint).join("L")}`;
}
