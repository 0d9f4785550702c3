import sharp from "sharp";
import type { FileSystem } from "@/lib/device/files";
import type { ImageProcessor } from "@/lib/device/images";

// Without this, libvips would serve repeated benchmark runs from its operation cache.
sharp.cache(false);

export function createNodeImageProcessor(files: FileSystem): ImageProcessor {
  return {
    async resizeImage({ sourcePath, targetPath, maxLongSide, mimeType, quality }) {
      const resized = sharp(await files.readBytes(sourcePath), { failOn: "truncated" })
        .autoOrient()
        .resize(maxLongSide, maxLongSide, { fit: "inside", withoutEnlargement: true });
      const encoded =
        mimeType === "image/png"
          ? resized.png()
          : resized.flatten({ background: "black" }).jpeg({ quality: Math.round(quality * 100) });
      const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
      await files.writeBytes(targetPath, data);
      return { width: info.width, height: info.height };
    },
  };
}
