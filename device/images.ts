import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { ImageProcessor, ResizeRequest, Size } from "@/lib/device/images";
import { resolveUri } from "./paths";

/** Given one side only, iOS derives a fractional other side and Android may truncate it to 0. */
function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function saveImage(image: ImageRef, request: ResizeRequest): Promise<Size> {
  const { uri, width, height } = await image.saveAsync({
    format: request.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: request.quality,
  });
  const temporaryFile = new File(uri);
  try {
    await temporaryFile.move(new File(resolveUri(request.targetPath)));
  } catch (error) {
    temporaryFile.delete();
    throw error;
  }
  return { width, height };
}

export const images: ImageProcessor = {
  async resizeImage(request) {
    const context = ImageManipulator.manipulate(resolveUri(request.sourcePath));
    let sourceImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      // The context keeps the decoded, upright bitmap, so a second render does not decode again.
      sourceImage = await context.renderAsync();
      const scale = request.maxLongSide / Math.max(sourceImage.width, sourceImage.height);
      if (scale < 1) {
        resizedImage = await context.resize(scaleSize(sourceImage, scale)).renderAsync();
      }
      return await saveImage(resizedImage ?? sourceImage, request);
    } finally {
      // A decoded photo holds 50 MB or more, too much to leave to the garbage collector.
      resizedImage?.release();
      sourceImage?.release();
      context.release();
    }
  },
};
