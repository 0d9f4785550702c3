import { DECLARATION_TEXT } from "@/constants/labels";
import { fitSize } from "@/lib/media/image-size";
import { collapseWhitespace } from "@/lib/text/normalization";
import { formatDateTime, formatUtcOffset } from "@/lib/time/timestamps";
import { renderHeading, renderImage } from "./blocks";
import { html, type Html } from "./html";
import type { ImageResolver, ReportDocument, Section } from "./report-document";

const SIGNATURE_BOUNDS = { width: 240, height: 72 };

function renderSealNotice(fingerprint: string): Html {
  return html`<div class="seal small">
    <div>Digital seal, certificate fingerprint ${fingerprint}. The seal shows changes made after signing.</div>
    <div>The signer's identity and the time are not certified, so PDF readers list the issuer as unknown.</div>
  </div>`;
}

export function renderSignatureSection(
  { signature, signerName, signedAt, sealFingerprint }: ReportDocument,
  resolveImage: ImageResolver,
): Section {
  const title = "Signature";
  const block = html`<div class="unbreakable">
    ${renderHeading(title, resolveImage)}
    <div class="paragraphs">${DECLARATION_TEXT}</div>
    <div class="signature-line">
      ${renderImage(signature.dataUri, fitSize(signature.size, SIGNATURE_BOUNDS))}
    </div>
    <div class="strong"><bdi>${collapseWhitespace(signerName)}</bdi></div>
    <div class="muted">Signed ${formatDateTime(signedAt)} (${formatUtcOffset(signedAt)})</div>
    ${sealFingerprint === null ? null : renderSealNotice(sealFingerprint)}
  </div>`;
  return { title, blocks: [block] };
}
