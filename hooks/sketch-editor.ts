import { useState } from "react";
import type { Size } from "@/lib/device/images";
import { eraseStrokes } from "@/lib/drawing/eraser";
import { createHistory, recordStep, redoStep, undoStep } from "@/lib/drawing/history";
import { parseDrawing, type SketchBackground } from "@/lib/drawing/sketch-commands";
import { BLANK_CANVAS_SIZE, getCanvasSizeForPhoto } from "@/lib/drawing/sketch-tools";
import type { ImageAttachment } from "@/shared/attachment";
import type { Point, Sketch, Stroke } from "@/shared/sketch";

function getInitialState(sketch: Sketch | undefined) {
  const { strokes, ...canvasSize } = sketch
    ? parseDrawing(sketch)
    : { ...BLANK_CANVAS_SIZE, strokes: [] };
  const background: SketchBackground = {
    backgroundAttachmentId: sketch?.backgroundAttachmentId ?? null,
    backgroundFileUri: sketch?.backgroundFileUri ?? null,
  };
  return { strokes, canvasSize, background };
}

/** The unsaved state of `sketch`, or of a new sketch. */
export function useSketchEditor(sketch: Sketch | undefined) {
  const [initial] = useState(() => getInitialState(sketch));
  const [history, setHistory] = useState(createHistory(initial.strokes));
  const [canvasSize, setCanvasSize] = useState<Size>(initial.canvasSize);
  const [background, setBackground] = useState(initial.background);

  function changeStrokes(getStrokes: (strokes: Stroke[]) => Stroke[]) {
    setHistory((current) => recordStep(current, getStrokes(current.present)));
  }

  function changeBackground(photo: ImageAttachment | null) {
    setBackground({
      backgroundAttachmentId: photo?.id ?? null,
      backgroundFileUri: photo?.fileUri ?? null,
    });
    // A new shape could cut off strokes, including those that undo or redo can bring back.
    const hasStrokes = [...history.past, history.present, ...history.future].flat().length > 0;
    if (!hasStrokes) setCanvasSize(photo ? getCanvasSizeForPhoto(photo) : BLANK_CANVAS_SIZE);
  }

  return {
    strokes: history.present,
    canvasSize,
    background,
    hasUnsavedChanges: history.present !== initial.strokes || background !== initial.background,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undoStep: () => setHistory(undoStep),
    redoStep: () => setHistory(redoStep),
    addStroke: (stroke: Stroke) => changeStrokes((strokes) => [...strokes, stroke]),
    eraseAlong: (points: Point[]) =>
      changeStrokes((strokes) => eraseStrokes(strokes, points, canvasSize)),
    clearStrokes: () => changeStrokes(() => []),
    changeBackground,
  };
}
