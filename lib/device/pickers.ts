export interface PickedFile {
  /** Readable only through `FileSystem.copyPickedFile`. */
  uri: string;
  name: string;
  /** Null when the picker reports no size. */
  sizeBytes: number | null;
  /** The picker's own EXIF reading; the file at `uri` may have lost its metadata. */
  exifTime?: ExifTime;
}

export interface ExifTime {
  /** `DateTimeOriginal`, formatted "YYYY:MM:DD HH:mm:ss". */
  dateTime: string;
  /** `OffsetTimeOriginal`, formatted "+02:00". */
  utcOffset?: string;
}

export type PickResult = { status: "picked"; files: PickedFile[] } | { status: "cancelled" };
export type CameraResult = PickResult | { status: "denied" } | { status: "unavailable" };

export interface Pickers {
  /** Requests camera permission, then opens the system camera. */
  takePhoto(): Promise<CameraResult>;
  /** `maxCount` is at least 1. Rejects if the system cannot deliver the selection. */
  choosePhotos(maxCount: number): Promise<PickResult>;
  /** Offers PDFs and images, with multiple selection. */
  chooseDocuments(): Promise<PickResult>;
  /** Offers one file of any type, since a backup may have been renamed. */
  chooseArchive(): Promise<PickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedFile[]>;
  /** Deletes the picker's temporary copy of `file`, if it made one. Never deletes an original. */
  releaseFile(file: PickedFile): Promise<void>;
}
