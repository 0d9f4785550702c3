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

/** A stored image decodes to at most 26 MB, so unlike camera originals, two fit into memory. */
export const CONCURRENT_IMAGE_COUNT = 2;

export interface PrintImage {
  path: FilePath;
  mimeType: ImageMimeType;
  sizeBytes: number;
}

interface Encoding {
  jpegLongSide: number;
  /** Used for a transparent image. */
  pngLongSide: number;
  quality: number;
}

/** Print-size copies of attachments. Whoever creates the cache calls `deleteImages`. */
export class PrintImageCache {
  private readonly services: CacheServices;
  private readonly directory: FilePath;
  private readonly images = new Map<string, Promise<PrintImage>>();
  private readonly limitConcurrency = pLimit(CONCURRENT_IMAGE_COUNT);

  constructor(services: CacheServices) {
    this.services = services;
    this.directory = joinPath(TEMPORARY_DIRECTORY, services.crypto.createUuid());
  }

  /** Background preparation and generation overlap, so a request may join one in progress. */
  getImage(attachment: ImageAttachment, encoding: Encoding): Promise<PrintImage> {
    const key = JSON.stringify([attachment.fileUri, encoding]);
    const createImage = () =>
      detectFullDisk(this.services.files, () => this.createImage(attachment, encoding));
    const image = this.findIntactImage(key).then(
      (found) => found ?? this.limitConcurrency(createImage),
    );
    this.images.set(key, image);
    return image;
  }

  async deleteImages(): Promise<void> {
    await Promise.allSettled([...this.images.values()]);
    await deleteIgnoringErrors(this.services.files, this.directory);
  }

  /** An earlier attempt may have failed, and the OS may purge the cache directory at any time. */
  private async findIntactImage(key: string): Promise<PrintImage | null> {
    const image = await this.images.get(key)?.catch(() => null);
    if (!image) return null;
    return (await this.services.files.getFileSize(image.path)) === image.sizeBytes ? image : null;
  }

  private async createImage(attachment: ImageAttachment, encoding: Encoding): Promise<PrintImage> {
    const { files, images, crypto } = this.services;
    const sourcePath = resolveFileUri(attachment.fileUri);
    const mimeType = await chooseOutputMimeType(this.services, sourcePath, attachment.mimeType);
    const path = allocateStagedFile(crypto, this.directory, mimeType).stagedPath;
    await files.createDirectory(this.directory);
    const maxLongSide = mimeType === "image/png" ? encoding.pngLongSide : encoding.jpegLongSide;
    await images.resizeImage({
      sourcePath,
      targetPath: path,
      mimeType,
      maxLongSide,
      quality: encoding.quality,
    });
    const sizeBytes = await files.getFileSize(path);
    if (!sizeBytes) throw new Error(`resizeImage wrote no data to ${path}`);
    return { path, mimeType, sizeBytes };
  }
}
