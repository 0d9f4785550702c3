import UPNG from "@cantoo/pdf-lib/upng";
import type { FilePath } from "@/lib/device/files";
import { joinPath } from "@/lib/files/paths";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import type { ImageMimeType } from "@/shared/attachment";

/** Small enough to decode in JavaScript on Hermes. */
const SAMPLE_LONG_SIDE = 192;
const OPAQUE_ALPHA = 255;

function hasTransparentPixel(pngBytes: Uint8Array): boolean {
  const [frame] = UPNG.toRGBA8(UPNG.decode(new Uint8Array(pngBytes).buffer));
  if (!frame) throw new Error("pngBytes contains no frame");
  return new Uint8Array(frame).some((value, index) => index % 4 === 3 && value < OPAQUE_ALPHA);
}

/**
 * Android encodes transparent pixels as black in a JPEG, so a transparent image stays PNG.
 * An alpha channel alone does not decide: most screenshots have one and are opaque.
 */
export async function chooseOutputMimeType(
  services: Services<"files" | "images" | "crypto">,
  sourcePath: FilePath,
  sourceMimeType: string,
): Promise<ImageMimeType> {
  if (sourceMimeType === "image/jpeg") return "image/jpeg";
  return withTemporaryDirectory(services, async (directory) => {
    const targetPath = joinPath(directory, "sample.png");
    await services.images.resizeImage({
      sourcePath,
      targetPath,
      maxLongSide: SAMPLE_LONG_SIDE,
      mimeType: "image/png",
      quality: 1,
    });
    const isTransparent = hasTransparentPixel(await services.files.readBytes(targetPath));
    return isTransparent ? "image/png" : "image/jpeg";
  });
}
