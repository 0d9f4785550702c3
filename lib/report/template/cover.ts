import { claimStatusLabels, damageTypeLabels, objectCategoryLabels } from "@/constants/labels";
import { palettes, statusTones } from "@/constants/theme";
import { fitSize } from "@/lib/media/image-size";
import { getPartyName } from "@/lib/parties/party-details";
import { omitEmptyValues, type LabelledValue } from "@/lib/text/labelled-values";
import { collapseWhitespace } from "@/lib/text/normalization";
import { formatDate, formatDateTime } from "@/lib/time/timestamps";
import type { ClaimStatus } from "@/shared/claim";
import { MAX_COVER_PHOTO_HEIGHT, type ReportPlan } from "../layout/plan";
import { estimateTextHeight, textStyles, truncateToLineCount } from "../layout/text-metrics";
import { renderImage, renderUserText } from "./blocks";
import { html, type Html } from "./html";
import {
  COVER_PHOTO_KEY,
  type ImageResolver,
  type OutlineEntry,
  type ReportDocument,
} from "./report-document";

const COLUMN_GAP = 16;
const MAX_FACT_LINE_COUNT = 4;
// The heights below mirror the cover's rules in the stylesheet, rounded up.
const FACT_LABEL_HEIGHT = 23;
const CONTENTS_ENTRY_HEIGHT = 18;
/** The heading, the padding and the page tolerance. */
const FIXED_HEIGHT = 110;

/** The summary has two columns of facts and one for the contents. */
function getColumnWidth({ contentSize }: ReportPlan): number {
  return Math.floor((contentSize.width - 2 * COLUMN_GAP) / 3);
}

function truncateFact(value: string, plan: ReportPlan): string {
  return truncateToLineCount(value, getColumnWidth(plan), textStyles.body, MAX_FACT_LINE_COUNT);
}

export function isTruncatedOnCover(value: string, plan: ReportPlan): boolean {
  return truncateFact(value, plan) !== collapseWhitespace(value);
}

function getFacts({ plan, signerName, signedAt }: ReportDocument): LabelledValue[] {
  const { claim, parties } = plan.content;
  const injuredNames = parties.filter((party) => party.role === "injured").map(getPartyName);
  return omitEmptyValues([
    { label: "Damage type", value: damageTypeLabels[claim.damageType] },
    { label: "Object", value: objectCategoryLabels[claim.objectCategory] },
    { label: "Date of damage", value: formatDateTime(claim.damageAt) },
    { label: "Date of report", value: formatDate(signedAt) },
    { label: "Location", value: claim.location },
    { label: "Insurer", value: claim.insurerName },
    { label: "Policy number", value: claim.policyNumber },
    { label: "Insurer's reference", value: claim.insurerClaimRef },
    { label: "Injured party", value: injuredNames.join(", ") },
    { label: "Reported by", value: signerName },
  ]).map(({ label, value }) => ({ label, value: truncateFact(value, plan) }));
}

function estimateSummaryHeight(
  facts: LabelledValue[],
  entryCount: number,
  plan: ReportPlan,
): number {
  const heights = facts.map(
    ({ value }) =>
      FACT_LABEL_HEIGHT + estimateTextHeight(value, getColumnWidth(plan), textStyles.body),
  );
  let factsHeight = 0;
  for (let index = 0; index < heights.length; index += 2) {
    factsHeight += Math.max(...heights.slice(index, index + 2));
  }
  return Math.max(factsHeight, FACT_LABEL_HEIGHT + entryCount * CONTENTS_ENTRY_HEIGHT);
}

/** The photo takes the height that the text leaves, which keeps the cover on one page. */
function renderPhoto(
  plan: ReportPlan,
  summaryHeight: number,
  resolveImage: ImageResolver,
): Html | null {
  const { coverFigure, content, contentSize } = plan;
  if (!coverFigure) return null;
  const titleHeight = estimateTextHeight(content.claim.title, contentSize.width, textStyles.title);
  const numberLineHeight = estimateTextHeight(
    content.claim.claimNumber,
    contentSize.width / 2,
    textStyles.body,
  );
  const freeHeight =
    contentSize.height - FIXED_HEIGHT - numberLineHeight - titleHeight - summaryHeight;
  const bounds = { width: contentSize.width, height: Math.min(freeHeight, MAX_COVER_PHOTO_HEIGHT) };
  const image = renderImage(resolveImage(COVER_PHOTO_KEY), fitSize(coverFigure.attachment, bounds));
  return html`<div class="cover-photo">${image}</div>`;
}

function renderStatus(status: ClaimStatus): Html {
  const color = palettes.light[statusTones[status]];
  return html`<div class="status" style="color: ${color}">${claimStatusLabels[status]}</div>`;
}

function renderFact(label: string, body: Html | Html[], width: number): Html {
  return html`<div class="fact" style="width: ${width}pt">
    <div class="small">${label}</div>
    ${body}
  </div>`;
}

function renderContentsEntry({ title, pageNumber }: OutlineEntry): Html {
  return html`<div class="contents-entry split">
    <span>${title}</span><span class="leader"></span><span>${pageNumber}</span>
  </div>`;
}

export function renderCover(
  report: ReportDocument,
  outline: OutlineEntry[],
  resolveImage: ImageResolver,
): Html {
  const { plan, reportNumber } = report;
  const { claim } = plan.content;
  const facts = getFacts(report);
  const columnWidth = getColumnWidth(plan);
  return html`<div class="cover">
    <div class="split" style="align-items: center">
      <h1>Damage report</h1>
      ${renderStatus(claim.status)}
    </div>
    <div class="cover-reference split">
      <div><span class="muted">Claim number</span> <bdi class="strong">${claim.claimNumber}</bdi></div>
      <div class="fixed muted">Report ${reportNumber}</div>
    </div>
    <div class="cover-title">${renderUserText(collapseWhitespace(claim.title))}</div>
    ${renderPhoto(plan, estimateSummaryHeight(facts, outline.length, plan), resolveImage)}
    <div class="cover-summary">
      <div class="facts" style="width: ${2 * columnWidth + COLUMN_GAP}pt">
        ${facts.map(({ label, value }) => renderFact(label, renderUserText(value), columnWidth))}
      </div>
      ${renderFact("Contents", outline.map(renderContentsEntry), columnWidth)}
    </div>
  </div>`;
}
