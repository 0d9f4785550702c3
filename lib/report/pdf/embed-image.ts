import {
  JpegEmbedder,
  PDFObject,
  PDFRawStream,
  PngEmbedder,
  type PDFContext,
  type PDFRef,
} from "@cantoo/pdf-lib";
import type { FileSystem } from "@/lib/device/files";
import type { PrintImage } from "../images/print-image-cache";

// An image is drawn into the unit square, so a form with this box can take its place.
const UNIT_SQUARE_FORM = { Type: "XObject", Subtype: "Form", BBox: [0, 0, 1, 1] };

/** Serialises a stream with native block copies; pdf-lib's own loop copies byte by byte. */
class BlockCopiedStream extends PDFObject {
  private readonly chunks: Uint8Array[];

  constructor(stream: PDFRawStream) {
    super();
    stream.updateDict();
    const encoder = new TextEncoder();
    this.chunks = [
      encoder.encode(`${stream.dict.toString()}\nstream\n`),
      stream.contents,
      encoder.encode("\nendstream"),
    ];
  }

  override sizeInBytes(): number {
    return this.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    let byteCount = 0;
    for (const chunk of this.chunks) {
      buffer.set(chunk, offset + byteCount);
      byteCount += chunk.length;
    }
    return byteCount;
  }
}

/** Replaces the object at `ref` with `image`. A JPEG is embedded without being decoded. */
export async function replaceImageObject(
  files: FileSystem,
  context: PDFContext,
  ref: PDFRef,
  image: PrintImage,
): Promise<void> {
  const bytes = await files.readBytes(image.path);
  const Embedder = image.mimeType === "image/jpeg" ? JpegEmbedder : PngEmbedder;
  const embedder = await Embedder.for(bytes);
  await embedder.embedIntoContext(context, ref);
  const stream = context.lookup(ref);
  if (stream instanceof PDFRawStream) context.assign(ref, new BlockCopiedStream(stream));
}

/** Replaces the object at `ref` with a form that draws `imageRef`, which is then stored once. */
export function aliasImageObject(context: PDFContext, ref: PDFRef, imageRef: PDFRef): void {
  const form = { ...UNIT_SQUARE_FORM, Resources: { XObject: { Image: imageRef } } };
  context.assign(ref, context.stream("/Image Do", form));
}

/** Replaces the object at `ref` with an empty form, so that the page draws nothing there. */
export function clearImageObject(context: PDFContext, ref: PDFRef): void {
  context.assign(ref, context.stream("", UNIT_SQUARE_FORM));
}
