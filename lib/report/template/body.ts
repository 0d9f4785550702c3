import type { Size } from "@/lib/device/images";
import { renderDetailSections } from "./details";
import { html } from "./html";
import { renderMediaSections } from "./media";
import type { ImageResolver, ReportDocument, Section } from "./report-document";
import { renderSignatureSection } from "./signature";
import { renderHtmlDocument } from "./stylesheet";

/** Renders the non-empty sections that follow the cover. */
export function renderSections(report: ReportDocument, resolveImage: ImageResolver): Section[] {
  return [
    ...renderDetailSections(report.plan, resolveImage),
    ...renderMediaSections(report.plan, resolveImage),
    renderSignatureSection(report, resolveImage),
  ];
}

export function renderBodyHtml(sections: Section[], contentSize: Size): string {
  const body = sections.map((section) => html`<section>${section.blocks}</section>`);
  return renderHtmlDocument(body, contentSize);
}
