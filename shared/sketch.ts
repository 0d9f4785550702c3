import { z } from "zod";
import { fileUriSchema, idSchema, shortTextSchema } from "./fields";

export const labelTextSchema = shortTextSchema.min(1, "Enter the text for the label.");

const pointSchema = z.tuple([z.number(), z.number()]);
const styleShape = { color: z.string().regex(/^#[0-9A-F]{6}$/), width: z.number().positive() };

const strokeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("pen"), points: z.array(pointSchema).min(1), ...styleShape }),
  z.object({ type: z.literal("arrow"), start: pointSchema, end: pointSchema, ...styleShape }),
  z.object({ type: z.literal("label"), center: pointSchema, text: labelTextSchema, ...styleShape }),
]);

/** The content of `strokesJson`. Coordinates are canvas units, independent of any screen. */
export const drawingSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  strokes: z.array(strokeSchema),
});

export const sketchSchema = z.object({
  id: idSchema,
  attachmentId: idSchema,
  strokesJson: z.string(),
  backgroundAttachmentId: idSchema.nullable(),
  /** Keeps the background's file referenced after its attachment is deleted. */
  backgroundFileUri: fileUriSchema.nullable(),
});

export type Point = z.infer<typeof pointSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type PenStroke = Extract<Stroke, { type: "pen" }>;
export type ArrowStroke = Extract<Stroke, { type: "arrow" }>;
export type LabelStroke = Extract<Stroke, { type: "label" }>;
export type Drawing = z.infer<typeof drawingSchema>;
export type Sketch = z.infer<typeof sketchSchema>;
