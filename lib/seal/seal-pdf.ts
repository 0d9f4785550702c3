import {
  AnnotationFlags,
  PDFHexString,
  PDFName,
  PDFObject,
  PDFString,
  type PDFDocument,
} from "@cantoo/pdf-lib";
import { hex } from "@scure/base";
import type { CryptoProvider } from "@/lib/device/crypto";
import { serializePdf } from "@/lib/report/pdf/serialize";
import { createCmsSignature } from "./cms";
import { createSealError, type SealIdentity } from "./identity";

/** The CMS structure with its certificate takes about 750 bytes. */
const CONTENTS_HEX_LENGTH = 2 * 1024;
const BYTE_RANGE_LENGTH = 40;
const SIGNATURES_EXIST_AND_APPEND_ONLY = 3;
const SPACE_CHARACTER_CODE = 0x20;

interface Signer {
  signerName: string;
  signedAt: string;
}

/**
 * Reserves bytes in the output and records their offset during serialisation. Searching the file
 * for "/ByteRange" instead could match user text.
 */
class ReservedBytes extends PDFObject {
  readonly length: number;
  offset = 0;

  constructor(length: number) {
    super();
    this.length = length;
  }

  override sizeInBytes(): number {
    return this.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    this.offset = offset;
    buffer.fill(SPACE_CHARACTER_CODE, offset, offset + this.length);
    return this.length;
  }

  writeText(buffer: Uint8Array, text: string): void {
    if (text.length > this.length) {
      throw new Error(`text of length ${text.length} exceeds the ${this.length} reserved bytes`);
    }
    buffer.set(new TextEncoder().encode(text), this.offset);
  }
}

/** Adds an invisible signature field to the last page. */
function addSignatureField(pdf: PDFDocument, { signerName, signedAt }: Signer) {
  const { context } = pdf;
  const page = pdf.getPage(pdf.getPageCount() - 1);
  const byteRange = new ReservedBytes(BYTE_RANGE_LENGTH);
  const contents = new ReservedBytes(CONTENTS_HEX_LENGTH + "<>".length);
  const signature = context.obj({
    Type: "Sig",
    Filter: "Adobe.PPKLite",
    SubFilter: "ETSI.CAdES.detached",
    Name: PDFHexString.fromText(signerName),
    M: PDFString.fromDate(new Date(signedAt)),
    ByteRange: byteRange,
    Contents: contents,
  });
  const fieldRef = context.register(
    context.obj({
      Type: "Annot",
      Subtype: "Widget",
      FT: "Sig",
      T: PDFString.of("Seal"),
      V: context.register(signature),
      Rect: [0, 0, 0, 0],
      F: AnnotationFlags.Print | AnnotationFlags.Locked,
      P: page.ref,
    }),
  );
  page.node.addAnnot(fieldRef);
  pdf.catalog.set(
    PDFName.of("AcroForm"),
    context.obj({ Fields: [fieldRef], SigFlags: SIGNATURES_EXIST_AND_APPEND_ONLY }),
  );
  return { byteRange, contents };
}

/** Hashes `bytes` without `gap`. Shifts the short tail in place to avoid copying the whole file. */
async function computeDigestAroundGap(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  gap: ReservedBytes,
): Promise<Uint8Array> {
  const tailOffset = gap.offset + gap.length;
  const tail = bytes.slice(tailOffset);
  bytes.set(tail, gap.offset);
  const digest = await crypto.computeSha256(bytes.subarray(0, gap.offset + tail.length));
  bytes.set(tail, tailOffset);
  return digest;
}

/** Serialises `pdf` with a PAdES-style signature over the whole file. */
export async function sealPdf(
  crypto: CryptoProvider,
  pdf: PDFDocument,
  identity: SealIdentity,
  signer: Signer,
): Promise<Uint8Array> {
  try {
    const { byteRange, contents } = addSignatureField(pdf, signer);
    const bytes = await serializePdf(pdf);
    const tailOffset = contents.offset + contents.length;
    byteRange.writeText(bytes, `[0 ${contents.offset} ${tailOffset} ${bytes.length - tailOffset}]`);

    const digest = await computeDigestAroundGap(crypto, bytes, contents);
    const signature = await createCmsSignature(crypto, identity, digest);
    contents.writeText(bytes, `<${hex.encode(signature).padEnd(CONTENTS_HEX_LENGTH, "0")}>`);
    return bytes;
  } catch (error) {
    throw createSealError(error);
  }
}
