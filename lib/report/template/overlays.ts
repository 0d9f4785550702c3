import { DISCLAIMER_TEXT } from "@/constants/labels";
import type { Claim } from "@/shared/claim";
import { renderCover } from "./cover";
import { html, type Html } from "./html";
import type { ImageResolver, OutlineEntry, ReportDocument } from "./report-document";
import { renderHtmlDocument } from "./stylesheet";

function renderHeader({ claimNumber, insurerClaimRef }: Claim): Html {
  const reference = html`<div class="single-line">Insurer's reference <bdi>${insurerClaimRef}</bdi></div>`;
  return html`<div class="page-start">
    <div class="small split">
      <div class="single-line">Damage report <bdi class="strong">${claimNumber}</bdi></div>
      ${insurerClaimRef === "" ? null : reference}
    </div>
  </div>`;
}

function renderFooter(pageNumber: number, pageCount: number): Html {
  return html`<div class="page-start">
    <div class="small split">
      <div>${DISCLAIMER_TEXT}</div>
      <div class="fixed">Page ${pageNumber} of ${pageCount}</div>
    </div>
  </div>`;
}

/**
 * Renders what depends on page numbers, one page each: the cover, the header, then a footer for
 * each of `pageCount` pages. WebKit supports neither CSS page counters nor repeated footers.
 */
export function renderOverlaysHtml(
  report: ReportDocument,
  outline: OutlineEntry[],
  pageCount: number,
  resolveImage: ImageResolver,
): string {
  const { content, contentSize } = report.plan;
  const footers = Array.from({ length: pageCount }, (_, index) =>
    renderFooter(index + 1, pageCount),
  );
  const pages = [
    renderCover(report, outline, resolveImage),
    renderHeader(content.claim),
    ...footers,
  ];
  return renderHtmlDocument(pages, contentSize);
}
