import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { ImageProcessor, ResizeRequest, Size } from "@/lib/device/images";
import { getLongSide, getPixelSize } from "@/lib/media/image-size";
import { resolveUri } from "./paths";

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
      if (getLongSide(sourceImage) > request.maxLongSide) {
        // Given one side only, iOS derives a fractional other side and Android may truncate it to 0.
        const targetSize = getPixelSize(sourceImage, request.maxLongSide);
        resizedImage = await context.resize(targetSize).renderAsync();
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
