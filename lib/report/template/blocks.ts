import type { Size } from "@/lib/device/images";
import { html, type Html } from "./html";
import type { ImageResolver } from "./report-document";

/** A longer run of line breaks could fill a page with nothing. */
const MAX_CONSECUTIVE_LINE_BREAKS = 10;

export interface Row {
  label: string;
  body: Html;
  /** Whether `body` may continue on the next page. */
  isBreakable?: boolean;
}

function limitBlankLines(text: string): string {
  return text.replace(/\s+/g, (whitespace) =>
    whitespace.split("\n", MAX_CONSECUTIVE_LINE_BREAKS + 1).join("\n"),
  );
}

/** Keeps line breaks, and gives each line the direction of its own script. */
export function renderUserText(text: string): Html {
  if (text === "") return html``;
  const lines = limitBlankLines(text.replace(/\r\n?/g, "\n")).split("\n");
  return html`${lines.map((line) => html`<div class="user-text" dir="auto">${line}</div>`)}`;
}

export function renderImage(dataUri: string | undefined, { width, height }: Size): Html {
  if (dataUri === undefined) return html``;
  const style = `width: ${width.toFixed(2)}pt; height: ${height.toFixed(2)}pt`;
  return html`<img src="${dataUri}" style="${style}" />`;
}

export function renderHeading(title: string, resolveImage: ImageResolver): Html {
  const marker = renderImage(resolveImage(title), { width: 3, height: 3 });
  return html`<div class="heading">
    <h2>${title}</h2>
    <div style="padding-top: 9pt">${marker}</div>
  </div>`;
}

/** Renders a two-column table. `heading` joins the first row, so it never ends a page. */
export function renderRows(heading: Html, rows: Row[]): Html[] {
  return rows.flatMap(({ label, body, isBreakable }, index) => {
    const start = html`<div class="keep-with-next">
      ${index === 0 ? heading : null}
      <div class="row-start"><div class="row-label">${label}</div></div>
    </div>`;
    const rest = html`<div class="row-body">${body}</div>`;
    return isBreakable ? [start, rest] : [html`<div class="unbreakable">${start}${rest}</div>`];
  });
}
