import type { Size } from "@/lib/device/images";
import { collapseWhitespace } from "@/lib/text/normalization";
import type { LabelStroke } from "@/shared/sketch";
import { clampValue, type Box } from "./geometry";

export const LABEL_LINE_HEIGHT = 1.25;
/** A long label shrinks until its characters cover no more than this part of the canvas. */
const MAX_CANVAS_COVERAGE = 0.45;

interface LabelLayout {
  lines: string[];
  fontSize: number;
  box: Box;
}

/** SVG text neither wraps nor reports its size, so the width in em is estimated by script. */
function estimateCharacterWidth(text: string): number {
  if (/[^\u0000-\u06ff]/.test(text)) return 1.15;
  return text === text.toUpperCase() ? 0.75 : 0.6;
}

/** Wraps the label and moves it inside the canvas. */
export function layOutLabel({ text, center, width }: LabelStroke, canvas: Size): LabelLayout {
  const characterWidth = estimateCharacterWidth(text);
  const textAreaInEm = text.length * characterWidth * LABEL_LINE_HEIGHT;
  const maxFontSize = Math.sqrt(
    (canvas.width * canvas.height * MAX_CANVAS_COVERAGE) / textAreaInEm,
  );
  const fontSize = Math.min(30 + 2.5 * width, maxFontSize);

  const maxLineLength = Math.max(1, Math.floor(canvas.width / (fontSize * characterWidth)));
  const linePattern = new RegExp(`\\S.{0,${maxLineLength - 1}}(?= |$)|\\S{${maxLineLength}}`, "gu");
  const lines = collapseWhitespace(text).match(linePattern) ?? [];

  const longestLineLength = Math.max(0, ...lines.map((line) => Array.from(line).length));
  const boxWidth = longestLineLength * characterWidth * fontSize;
  const boxHeight = lines.length * LABEL_LINE_HEIGHT * fontSize;
  const x = clampValue(center[0] - boxWidth / 2, 0, canvas.width - boxWidth);
  const y = clampValue(center[1] - boxHeight / 2, 0, canvas.height - boxHeight);
  return { lines, fontSize, box: { x, y, width: boxWidth, height: boxHeight } };
}
