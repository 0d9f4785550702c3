import type { FileSystem } from "@/lib/device/files";
import type { ImageProcessor, Size } from "@/lib/device/images";
import { getLongSide, getPixelSize } from "@/lib/media/image-size";

export async function renderToBytes(
  { width, height }: Size,
  drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
  options: ImageEncodeOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.imageSmoothingQuality = "medium";
  drawContent(context);
  const blob = await canvas.convertToBlob(options);
  return new Uint8Array(await blob.arrayBuffer());
}

export async function loadSvgImage(markup: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  return image;
}

/** Like Android, a canvas encodes transparent pixels as black in a JPEG. */
export function createBrowserImageProcessor(files: FileSystem): ImageProcessor {
  return {
    async resizeImage({ sourcePath, targetPath, maxLongSide, mimeType, quality }) {
      const bitmap = await createImageBitmap(
        new Blob([(await files.readBytes(sourcePath)).slice()]),
      );
      const size = getPixelSize(bitmap, Math.min(maxLongSide, getLongSide(bitmap)));
      const bytes = await renderToBytes(
        size,
        (context) => context.drawImage(bitmap, 0, 0, size.width, size.height),
        { type: mimeType, quality },
      );
      bitmap.close();
      await files.writeBytes(targetPath, bytes);
      return size;
    },
  };
}
