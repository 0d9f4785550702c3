import { eraseStrokes } from "@/lib/drawing/eraser";
import { convertToCanvasPoint } from "@/lib/drawing/geometry";
import { createHistory, recordStep, redoStep, undoStep } from "@/lib/drawing/history";
import { layOutLabel } from "@/lib/drawing/labels";
import {
  createSignatureStroke,
  getSignatureCropBox,
  isValidSignature,
} from "@/lib/drawing/signature";

const CANVAS = { width: 900, height: 1200 };
const STYLE = { color: "#111111", width: 9 };

describe("history", () => {
  test("undo goes back at most 50 steps", () => {
    let history = createHistory([]);
    for (let step = 0; step < 60; step += 1)
      history = recordStep(history, [...history.present, step]);

    for (let step = 0; step < 60; step += 1) history = undoStep(history);

    expect(history.present).toHaveLength(10);
  });

  test("redo restores an undone step", () => {
    const history = recordStep(createHistory([]), ["stroke"]);

    expect(redoStep(undoStep(history))).toEqual(history);
  });

  test("a new step discards the steps that could be redone", () => {
    const undone = undoStep(recordStep(createHistory([]), ["first"]));

    expect(recordStep(undone, ["second"]).future).toEqual([]);
  });
});

describe("eraser", () => {
  const distantStroke = { type: "pen", points: [[800, 100]], ...STYLE };

  test.each([
    {
      type: "pen",
      points: [
        [100, 500],
        [500, 500],
      ],
      ...STYLE,
    },
    { type: "arrow", start: [100, 500], end: [500, 500], ...STYLE },
    { type: "label", center: [300, 500], text: "Leak", ...STYLE },
  ])("a fast swipe across a $type removes only that", (stroke) => {
    expect(
      eraseStrokes(
        [stroke, distantStroke],
        [
          [300, 100],
          [300, 1100],
        ],
        CANVAS,
      ),
    ).toEqual([distantStroke]);
  });
});

describe("labels", () => {
  test.each(["Leak", "word ".repeat(100), "W".repeat(500), "漏".repeat(500)])(
    "label %# in a corner stays whole and on the canvas",
    (text) => {
      const { lines, box } = layOutLabel({ text, center: [900, 1200], ...STYLE }, CANVAS);

      expect(lines.join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
      expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
      expect([Math.round(box.x + box.width), Math.round(box.y + box.height)]).toEqual([900, 1200]);
    },
  );
});

describe("signature", () => {
  test.each([
    ["an empty pad", [], false],
    [
      "a dot",
      [
        [
          [50, 50],
          [53, 52],
        ],
      ],
      false,
    ],
    ["two distant dots", [[[50, 50]], [[800, 300]]], false],
    [
      "a stroke",
      [
        [
          [50, 50],
          [300, 120],
        ],
      ],
      true,
    ],
  ])("%s is classified correctly", (_name, pointLists, expected) => {
    expect(isValidSignature(pointLists.map(createSignatureStroke))).toBe(expected);
  });

  test("the crop box is the strokes' extent plus a margin", () => {
    const stroke = createSignatureStroke([
      [100, 200],
      [400, 250],
    ]);

    expect(getSignatureCropBox([stroke])).toEqual({ x: 88, y: 188, width: 324, height: 74 });
  });
});

test("a touch outside the view is clamped to the canvas", () => {
  expect(convertToCanvasPoint([-20, 100], 0.5, CANVAS)).toEqual([0, 200]);
});
