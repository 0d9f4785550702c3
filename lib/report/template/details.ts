import { claimFieldLabels, partyRoleLabels } from "@/constants/labels";
import { getInsuranceDetails } from "@/lib/claims/insurance-details";
import { getPartyDetails, getPartyName } from "@/lib/parties/party-details";
import type { LabelledValue } from "@/lib/text/labelled-values";
import { formatDateTime } from "@/lib/time/timestamps";
import type { Note } from "@/shared/note";
import type { Party } from "@/shared/party";
import { sectionTitles } from "../content";
import type { ReportPlan } from "../layout/plan";
import { renderHeading, renderRows, renderUserText, type Row } from "./blocks";
import { isTruncatedOnCover } from "./cover";
import { html, type Html } from "./html";
import type { ImageResolver, Section } from "./report-document";

function renderField({ label, value }: LabelledValue): Html {
  return html`<div class="field">
    <div class="field-label">${label}</div>
    ${renderUserText(value)}
  </div>`;
}

function createValueRow({ label, value }: LabelledValue): Row {
  return { label, body: renderUserText(value) };
}

function createPartyRow(party: Party): Row {
  return {
    label: partyRoleLabels[party.role],
    body: html`<div class="strong">${renderUserText(getPartyName(party))}</div>
      ${getPartyDetails(party).map(renderField)}`,
  };
}

function createNoteRow(note: Note): Row {
  return {
    label: formatDateTime(note.createdAt),
    body: renderUserText(note.text),
    isBreakable: true,
  };
}

export function renderDetailSections(plan: ReportPlan, resolveImage: ImageResolver): Section[] {
  const { claim, parties, notes } = plan.content;

  function renderTextSection(title: string, text: string): Section | null {
    if (text === "") return null;
    const blocks = [
      html`<div class="keep-with-next">${renderHeading(title, resolveImage)}</div>`,
      html`<div class="paragraphs">${renderUserText(text)}</div>`,
    ];
    return { title, blocks };
  }

  function renderTableSection(title: string, rows: Row[]): Section | null {
    if (rows.length === 0) return null;
    return { title, blocks: renderRows(renderHeading(title, resolveImage), rows) };
  }

  const overlongLocation = isTruncatedOnCover(claim.location, plan) ? claim.location : "";
  return [
    renderTextSection(claimFieldLabels.location, overlongLocation),
    renderTextSection(sectionTitles.description, claim.description),
    renderTextSection(sectionTitles.cause, claim.cause),
    renderTableSection(sectionTitles.insurance, getInsuranceDetails(claim).map(createValueRow)),
    renderTableSection(sectionTitles.parties, parties.map(createPartyRow)),
    renderTableSection(sectionTitles.notes, notes.map(createNoteRow)),
  ].filter((section) => section !== null);
}
