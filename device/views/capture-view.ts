import { File } from "expo-file-system";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { FilePath } from "@/lib/device/files";
import type { Size } from "@/lib/device/images";
import { resolveUri } from "../paths";

export async function captureView(
  view: View,
  pixelSize: Size,
  targetPath: FilePath,
): Promise<void> {
  // view-shot takes points on iOS and pixels on Android. A fraction would leave a translucent edge.
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: "png",
    // The default, "tmpfile", may write to Android's external cache, outside private storage.
    result: "base64",
    width: Math.round(pixelSize.width / pixelsPerUnit),
    height: Math.round(pixelSize.height / pixelsPerUnit),
  });
  new File(resolveUri(targetPath)).write(base64, { encoding: "base64" });
}
