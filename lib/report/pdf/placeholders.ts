import { PDFDict, PDFName, PDFNumber, PDFRef, PDFStream, type PDFDocument } from "@cantoo/pdf-lib";
import UPNG from "@cantoo/pdf-lib/upng";
import { base64 } from "@scure/base";
import type { Size } from "@/lib/device/images";

// Every size is wider than tall, so that none matches a square emoji bitmap.
const MIN_WIDTH = 24;
const MIN_HEIGHT = 4;
const WIDTH_COUNT = 32;

export interface PlaceholderLocation {
  pageIndex: number;
  ref: PDFRef;
}

function formatSize({ width, height }: Size): string {
  return `${width}x${height}`;
}

function createBlankDataUri({ width, height }: Size): string {
  const whitePixels = new Uint8Array(width * height * 3).fill(255);
  const png = UPNG.encodeLL([whitePixels.buffer], width, height, 3, 0, 8);
  return `data:image/png;base64,${base64.encode(new Uint8Array(png))}`;
}

/** Lists the image objects in `resources`, including those nested in form objects. */
function listImages(resources: PDFDict | undefined): { ref: PDFRef; size: Size }[] {
  const xObjects = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  if (!xObjects) return [];
  return xObjects.values().flatMap((ref) => {
    if (!(ref instanceof PDFRef)) return [];
    const { dict } = xObjects.context.lookup(ref, PDFStream);
    if (dict.lookup(PDFName.of("Subtype")) !== PDFName.of("Image")) {
      const formResources = dict.lookupMaybe(PDFName.Resources, PDFDict);
      return formResources === resources ? [] : listImages(formResources);
    }
    const width = dict.lookup(PDFName.of("Width"), PDFNumber).asNumber();
    const height = dict.lookup(PDFName.of("Height"), PDFNumber).asNumber();
    return [{ ref, size: { width, height } }];
  });
}

/**
 * Issues a small blank image for each key. Its unique pixel size survives printing, and identifies
 * both the object to replace and the page that the key landed on.
 */
export class PlaceholderRegistry {
  private readonly keysBySize = new Map<string, string>();
  private readonly reservedSize: Size;
  private nextIndex = 0;

  /** `reservedSize` is the pixel size of a real image in the same document. */
  constructor(reservedSize: Size) {
    this.reservedSize = reservedSize;
  }

  createPlaceholder(key: string): string {
    const size = this.allocateSize();
    this.keysBySize.set(formatSize(size), key);
    return createBlankDataUri(size);
  }

  /** Returns each key's location, or null unless every placeholder is in `pdf` exactly once. */
  locatePlaceholders(pdf: PDFDocument): Map<string, PlaceholderLocation> | null {
    const locations = new Map<string, PlaceholderLocation>();
    for (const [pageIndex, page] of pdf.getPages().entries()) {
      for (const { ref, size } of listImages(page.node.Resources())) {
        const key = this.keysBySize.get(formatSize(size));
        if (key === undefined) continue;
        if (locations.has(key)) return null;
        locations.set(key, { pageIndex, ref });
      }
    }
    return locations.size === this.keysBySize.size ? locations : null;
  }

  private allocateSize(): Size {
    const size = {
      width: MIN_WIDTH + (this.nextIndex % WIDTH_COUNT),
      height: MIN_HEIGHT + Math.floor(this.nextIndex / WIDTH_COUNT),
    };
    this.nextIndex += 1;
    return formatSize(size) === formatSize(this.reservedSize) ? this.allocateSize() : size;
  }
}
