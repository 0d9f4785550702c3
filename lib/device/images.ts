import type { ImageMimeType } from "@/shared/attachment";
import type { FilePath } from "./files";

export interface Size {
  width: number;
  height: number;
}

export interface ResizeRequest {
  sourcePath: FilePath;
  /** Must not exist. */
  targetPath: FilePath;
  /** In pixels. A smaller source keeps its size. */
  maxLongSide: number;
  mimeType: ImageMimeType;
  /** From 0 to 1; ignored for PNG. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Re-encodes an image upright and without metadata, and returns the output's pixel size.
   * Transparent pixels become black in a JPEG. Rejects if the source cannot be decoded.
   */
  resizeImage(request: ResizeRequest): Promise<Size>;
}
