import { eraserTrailColor, sketchColors } from "@/constants/theme";
import type { Size } from "@/lib/device/images";
import { fitSize } from "@/lib/media/image-size";
import type { Point, Stroke } from "@/shared/sketch";
import { ERASER_RADIUS } from "./eraser";
import { getDistance } from "./geometry";

export const BLANK_CANVAS_SIZE = { width: 900, height: 1200 };
export const strokeWidths = { Thin: 4, Medium: 9, Thick: 18 };

const MIN_ARROW_LENGTH = 20;
/** Keeps the canvas for a panorama tall enough to draw on. */
const MIN_CANVAS_SIDE = 450;

export interface ToolSettings {
  tool: "pen" | "arrow" | "label" | "eraser";
  color: string;
  width: number;
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: "pen",
  color: sketchColors.Red,
  width: strokeWidths.Medium,
};

export function getCanvasSizeForPhoto(photoSize: Size): Size {
  const { width, height } = fitSize(photoSize, BLANK_CANVAS_SIZE);
  return { width: Math.max(width, MIN_CANVAS_SIDE), height: Math.max(height, MIN_CANVAS_SIDE) };
}

/** Returns what dragging through `points` draws. The eraser's trail is shown but never stored. */
export function createDragStroke(
  { tool, color, width }: ToolSettings,
  points: Point[],
): Stroke | null {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return null;
  switch (tool) {
    case "pen":
      return { type: "pen", points, color, width };
    case "arrow":
      return getDistance(start, end) < MIN_ARROW_LENGTH
        ? null
        : { type: "arrow", start, end, color, width };
    case "eraser":
      return { type: "pen", points, color: eraserTrailColor, width: 2 * ERASER_RADIUS };
    case "label":
      return null;
  }
}
