import pLimit from "p-limit";
import type { FilePath } from "@/lib/device/files";
import { detectFullDisk } from "@/lib/files/disk-space";
import { joinPath, resolveFileUri } from "@/lib/files/paths";
import { deleteIgnoringErrors, TEMPORARY_DIRECTORY } from "@/lib/files/temporary";
import { chooseOutputMimeType } from "@/lib/media/transparency";
import type { Services } from "@/lib/services";
import { allocateStagedFile } from "@/lib/store/staged-files";
import type { ImageAttachment, ImageMimeType } from "@/shared/attachment";

type CacheServices = Services<"files" | "images" | "crypto">;

export interface PrintImage {
  path: FilePath;
  mimeType: ImageMimeType;
  sizeBytes: number;
}

interface Encoding {
  maxLongSide: number;
  quality: number;
}

/** Print-size copies of attachments. Whoever creates the cache calls `deleteImages`. */
export class PrintImageCache {
  private readonly services: CacheServices;
  private readonly directory: FilePath;
  private readonly images = new Map<string, PrintImage>();
  // Background preparation and generation overlap; decoding serially bounds their memory use.
  private readonly enqueue = pLimit(1);

  constructor(services: CacheServices) {
    this.services = services;
    this.directory = joinPath(TEMPORARY_DIRECTORY, services.crypto.createUuid());
  }

  getImage(attachment: ImageAttachment, encoding: Encoding): Promise<PrintImage> {
    const { files } = this.services;
    const key = [attachment.fileUri, encoding.maxLongSide, encoding.quality].join();
    return this.enqueue(async () => {
      const cached = this.images.get(key);
      // The OS may purge the cache directory at any time.
      if (cached && (await files.getFileSize(cached.path)) === cached.sizeBytes) return cached;
      const image = await detectFullDisk(files, () => this.createImage(attachment, encoding));
      this.images.set(key, image);
      return image;
    });
  }

  deleteImages(): Promise<void> {
    return this.enqueue(() => deleteIgnoringErrors(this.services.files, this.directory));
  }

  private async createImage(attachment: ImageAttachment, encoding: Encoding): Promise<PrintImage> {
    const { files, images, crypto } = this.services;
    const sourcePath = resolveFileUri(attachment.fileUri);
    const mimeType = await chooseOutputMimeType(this.services, sourcePath, attachment.mimeType);
    const path = allocateStagedFile(crypto, this.directory, mimeType).stagedPath;
    await files.createDirectory(this.directory);
    await images.resizeImage({ sourcePath, targetPath: path, mimeType, ...encoding });
    const sizeBytes = await files.getFileSize(path);
    if (!sizeBytes) throw new Error(`resizeImage wrote no data to ${path}`);
    return { path, mimeType, sizeBytes };
  }
}
