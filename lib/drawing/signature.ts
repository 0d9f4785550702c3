import type { View } from "react-native";
import { palettes } from "@/constants/theme";
import type { FilePath } from "@/lib/device/files";
import type { Size } from "@/lib/device/images";
import { detectFullDisk } from "@/lib/files/disk-space";
import { joinPath } from "@/lib/files/paths";
import { createTemporaryDirectory } from "@/lib/files/temporary";
import { getLongSide, getPixelSize } from "@/lib/media/image-size";
import type { Services } from "@/lib/services";
import type { PenStroke, Point } from "@/shared/sketch";
import { getBoundingBox, type Box } from "./geometry";

/** Fixed, so that rotating the device only scales the signature. */
export const SIGNATURE_CANVAS_SIZE = { width: 1000, height: 460 };
/** 360 dpi at the signature's largest print width. */
export const SIGNATURE_LONG_SIDE = 1200;

const STROKE_WIDTH = 6;
/** A stroke that spans less than this is a dot or a slip of the finger. */
const MIN_STROKE_EXTENT = 40;

export function createSignatureStroke(points: Point[]): PenStroke {
  return { type: "pen", points, color: palettes.light.ink, width: STROKE_WIDTH };
}

export function isValidSignature(strokes: PenStroke[]): boolean {
  return strokes.some(({ points }) => getLongSide(getBoundingBox(points)) >= MIN_STROKE_EXTENT);
}

/** `strokes` must not be empty. */
export function getSignatureCropBox(strokes: PenStroke[]): Box {
  return getBoundingBox(
    strokes.flatMap((stroke) => stroke.points),
    2 * STROKE_WIDTH,
  );
}

/** Renders `view`, which shows the strokes cropped to `cropSize`, to a temporary PNG. */
export async function captureSignature(
  services: Services<"files" | "crypto" | "views">,
  view: View,
  cropSize: Size,
): Promise<FilePath> {
  const path = joinPath(await createTemporaryDirectory(services), "signature.png");
  const pixelSize = getPixelSize(cropSize, SIGNATURE_LONG_SIDE);
  await detectFullDisk(services.files, () => services.views.captureView(view, pixelSize, path));
  return path;
}
