import { getDocumentAsync, type DocumentPickerOptions } from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import type { ExifTime, PickedFile, Pickers, PickResult } from "@/lib/device/pickers";
import { getBaseName } from "@/lib/files/paths";
import { hasErrorCode } from "./error-code";
import { resolveUri } from "./paths";

// At quality 1 the picker copies the original, so a photo is compressed only by `resizeImage`.
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  exif: true,
};

function readExifTime({ exif }: ImagePicker.ImagePickerAsset): ExifTime | undefined {
  const dateTime: unknown = exif?.DateTimeOriginal;
  const utcOffset: unknown = exif?.OffsetTimeOriginal;
  if (typeof dateTime !== "string") return undefined;
  return typeof utcOffset === "string" ? { dateTime, utcOffset } : { dateTime };
}

function convertPhoto(asset: ImagePicker.ImagePickerAsset): PickedFile {
  return {
    uri: asset.uri,
    name: asset.fileName ?? getBaseName(asset.uri),
    sizeBytes: asset.fileSize ?? null,
    exifTime: readExifTime(asset),
  };
}

function convertPhotoResult(result: ImagePicker.ImagePickerResult): PickResult {
  if (result.canceled) return { status: "cancelled" };
  return { status: "picked", files: result.assets.map(convertPhoto) };
}

async function chooseFiles(options: DocumentPickerOptions): Promise<PickResult> {
  // The picker's cache copy would be made before the caller can check the file's size.
  const result = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  if (result.canceled) return { status: "cancelled" };
  return {
    status: "picked",
    files: result.assets.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null })),
  };
}

/** Both iOS pickers return copies. On Android, a URI outside the cache is the user's original. */
function isTemporaryCopy(uri: string): boolean {
  return Platform.OS === "ios" || uri.startsWith(resolveUri("cache"));
}

export const pickers: Pickers = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    try {
      return convertPhotoResult(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
    } catch (error) {
      // Android 9 and older also request the storage permission at launch.
      if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) return { status: "denied" };
      if (hasErrorCode(error, "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT")) {
        return { status: "unavailable" };
      }
      throw error;
    }
  },

  async choosePhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PHOTO_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return convertPhotoResult(result);
  },

  chooseDocuments: () => chooseFiles({ type: ["application/pdf", "image/*"], multiple: true }),
  chooseArchive: () => chooseFiles({ type: "*/*", multiple: false }),

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return [];
    if ("code" in result) throw new Error(`Pending pick failed: ${result.code} ${result.message}`);
    return result.canceled ? [] : result.assets.map(convertPhoto);
  },

  async releaseFile({ uri }) {
    if (!isTemporaryCopy(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
