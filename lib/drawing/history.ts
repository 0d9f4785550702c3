import type { Stroke } from "@/shared/sketch";

const MAX_UNDO_DEPTH = 50;

interface History {
  past: Stroke[][];
  present: Stroke[];
  future: Stroke[][];
}

export function createHistory(strokes: Stroke[]): History {
  return { past: [], present: strokes, future: [] };
}

/** Records `strokes` as one undoable step, unless they are the present strokes. */
export function recordStep(history: History, strokes: Stroke[]): History {
  if (strokes === history.present) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_DEPTH);
  return { past, present: strokes, future: [] };
}

export function undoStep(history: History): History {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoStep(history: History): History {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...history.past, history.present], present: next, future };
}
