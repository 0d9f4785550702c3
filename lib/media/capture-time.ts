import { load as loadExif } from "exifreader";
import type { ExifTime } from "@/lib/device/pickers";
import { parseExifTime } from "@/lib/time/timestamps";

function readExifTime(bytes: Uint8Array): ExifTime | undefined {
  try {
    const tags = loadExif(new Uint8Array(bytes).buffer, {
      includeTags: { exif: ["DateTimeOriginal", "OffsetTimeOriginal"] },
    });
    const dateTime = tags.DateTimeOriginal?.description;
    return dateTime ? { dateTime, utcOffset: tags.OffsetTimeOriginal?.description } : undefined;
  } catch {
    // The reader throws on formats without EXIF and on corrupt metadata; the image may be valid.
    return undefined;
  }
}

/** Prefers the file's own EXIF, because Android's picker omits the UTC offset. */
export function readCaptureTime(bytes: Uint8Array, pickerExifTime?: ExifTime): string | null {
  const exifTime = readExifTime(bytes) ?? pickerExifTime;
  return exifTime ? parseExifTime(exifTime) : null;
}
