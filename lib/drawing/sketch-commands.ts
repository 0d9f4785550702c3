import type { View } from "react-native";
import { explainFailure } from "@/lib/errors";
import { computeFileDigest } from "@/lib/files/digest";
import { joinPath } from "@/lib/files/paths";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import { appendAttachments, type NewAttachment } from "@/lib/media/attachment-rows";
import { getPixelSize } from "@/lib/media/image-size";
import type { Services } from "@/lib/services";
import { getRow, updateRow } from "@/lib/store/rows";
import { allocateStagedFile } from "@/lib/store/staged-files";
import { createTimestamp } from "@/lib/time/timestamps";
import { drawingSchema, type Drawing, type Sketch } from "@/shared/sketch";
import type { Tables } from "@/shared/tables";

/** At least 200 dpi when a sketch fills a whole report page. */
const SKETCH_LONG_SIDE = 1920;

type SketchServices = Services<"repository" | "files" | "images" | "crypto" | "views">;
type ImageFields = Pick<NewAttachment, "fileUri" | "sizeBytes" | "sha256" | "width" | "height">;
export type SketchBackground = Pick<Sketch, "backgroundAttachmentId" | "backgroundFileUri">;

export interface SketchDraft {
  claimId: string;
  /** Undefined for a new sketch. */
  sketchId: string | undefined;
  drawing: Drawing;
  background: SketchBackground;
}

export function parseDrawing(sketch: Sketch): Drawing {
  return drawingSchema.parse(JSON.parse(sketch.strokesJson));
}

function applySketch(
  { crypto }: SketchServices,
  tables: Tables,
  { claimId, sketchId, drawing, background }: SketchDraft,
  image: ImageFields,
): Tables {
  const fields = { strokesJson: JSON.stringify(drawingSchema.parse(drawing)), ...background };
  if (sketchId !== undefined) {
    const { attachmentId } = getRow(tables.sketches, sketchId);
    return {
      ...tables,
      attachments: updateRow(tables.attachments, attachmentId, image),
      sketches: updateRow(tables.sketches, sketchId, fields),
    };
  }
  const attachment: NewAttachment = {
    id: crypto.createUuid(),
    ...image,
    kind: "sketch",
    mimeType: "image/png",
    originalName: "Sketch.png",
    caption: "",
    capturedAt: createTimestamp(),
    hasCameraTime: false,
  };
  const sketch = { id: crypto.createUuid(), attachmentId: attachment.id, ...fields };
  return {
    ...appendAttachments(tables, claimId, [attachment]),
    sketches: [...tables.sketches, sketch],
  };
}

/** Stores `view` as a PNG, together with the strokes that make it editable again. */
export function saveSketch(
  services: SketchServices,
  view: View,
  draft: SketchDraft,
): Promise<void> {
  const { views, images, crypto, repository } = services;
  return explainFailure("The sketch could not be saved. Your drawing is still here.", () =>
    withTemporaryDirectory(services, async (directory) => {
      const capturePath = joinPath(directory, "capture.png");
      await views.captureView(view, getPixelSize(draft.drawing, SKETCH_LONG_SIDE), capturePath);
      const file = allocateStagedFile(crypto, directory, "image/png");
      // The capture's size depends on the pixel ratio; re-encoding validates and measures it.
      const { width, height } = await images.resizeImage({
        sourcePath: capturePath,
        targetPath: file.stagedPath,
        maxLongSide: SKETCH_LONG_SIDE,
        mimeType: "image/png",
        quality: 1,
      });
      const digest = await computeFileDigest(services, file.stagedPath);
      const image = { fileUri: file.fileUri, width, height, ...digest };
      await repository.updateTables(
        (tables) => applySketch(services, tables, draft, image),
        [file],
      );
    }),
  );
}
