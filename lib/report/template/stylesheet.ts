import reportFonts from "@/assets/fonts/report-fonts.json";
import { palettes } from "@/constants/theme";
import type { Size } from "@/lib/device/images";
import { CAPTION_GAP, FIGURE_GAP, HEADING_HEIGHT, PAGE_HEIGHT_TOLERANCE } from "../layout/figures";
import { textStyles, type TextStyle } from "../layout/text-metrics";
import { html, Html } from "./html";

const { ink, secondary, line, card, white } = palettes.light;
const LABEL_COLUMN_WIDTH = 124;
const PARTY_LABEL_WIDTH = 84;
/** Room for three lines of text, which must follow a heading or label on the same page. */
const KEEP_WITH_NEXT_HEIGHT = 3 * textStyles.body.lineHeight + 12;

function renderFontFace(weight: number, base64: string): string {
  return `@font-face {
    font-family: Outfit;
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64});
  }`;
}

function renderTextStyle({ fontSize, lineHeight }: TextStyle): string {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt;`;
}

// Engine constraints behind these rules:
// - Without a `body` width in points, WebKit prints 7% too large.
// - Without `overflow-wrap: anywhere`, one long word shrinks the whole document.
// - WebKit ignores `break-after: avoid`, so `.keep-with-next` reserves space with padding.
// - WebKit honours `break-inside: avoid` only on plain blocks, so rows are not table rows.
// - Ligatures and Outfit's alternate "$" ("rvrn") have no Unicode mapping, so they cannot be copied.
// - Floats are painted first, which breaks the reading order, so labels are zero-height blocks.
// - A fixed height would drop overflowing text, so only the cover has one.
function renderStylesheet({ width, height }: Size): string {
  return `
${renderFontFace(400, reportFonts.regular)}
${renderFontFace(600, reportFonts.semibold)}
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  width: ${width}pt;
  color: ${ink};
  font-family: Outfit, -apple-system, Roboto, "Noto Sans", sans-serif;
  font-variant-ligatures: no-common-ligatures;
  font-feature-settings: "rvrn" 0;
  ${renderTextStyle(textStyles.body)}
  word-spacing: 0.8pt;
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  orphans: 2;
  widows: 2;
}
img { display: block; flex: none; }
h1, h2, strong, .strong { font-weight: 600; }
.muted { color: ${secondary}; }
.small { ${renderTextStyle(textStyles.small)} color: ${secondary}; }
.user-text { white-space: pre-wrap; min-height: ${textStyles.body.lineHeight}pt; }

.page-start { break-before: page; }
section:first-child > .page-start:first-child { break-before: auto; }
.unbreakable, .keep-with-next { break-inside: avoid; }
.keep-with-next {
  padding-bottom: ${KEEP_WITH_NEXT_HEIGHT}pt;
  margin-bottom: -${KEEP_WITH_NEXT_HEIGHT}pt;
}
section:not(:last-child) { margin-bottom: 22pt; }

.heading { height: ${HEADING_HEIGHT}pt; display: flex; border-bottom: 0.75pt solid ${ink}; }
h2 { flex: 1; font-size: 13pt; line-height: 18pt; }
.subheading { padding: 14pt 0 4pt; font-weight: 600; }
.paragraphs { padding-top: 8pt; }

.row-start { border-top: 0.5pt solid ${line}; padding-top: 6pt; }
.heading + .row-start { border-top: none; }
.row-label { width: ${LABEL_COLUMN_WIDTH}pt; height: 0; color: ${secondary}; }
.row-body { padding: 0 0 6pt ${LABEL_COLUMN_WIDTH}pt; }
.field { padding-left: ${PARTY_LABEL_WIDTH}pt; }
.field-label { height: 0; margin-left: -${PARTY_LABEL_WIDTH}pt; color: ${secondary}; }

.figure-row { display: flex; justify-content: space-between; padding-top: ${FIGURE_GAP}pt; }
.framed img { outline: 0.5pt solid ${line}; outline-offset: -0.75pt; }
figcaption { ${renderTextStyle(textStyles.caption)} }
figcaption .user-text { min-height: 0; }
figure.below img { margin: 0 auto; }
figure.below figcaption { padding-top: ${CAPTION_GAP}pt; text-align: center; }
figure.below strong { margin-right: 4pt; }
figure.beside { display: flex; align-items: flex-start; }
figure.beside figcaption { flex: 1; min-width: 0; padding-left: ${FIGURE_GAP}pt; }
figure.beside strong { display: block; }
figure.beside .user-text { padding-top: ${CAPTION_GAP}pt; }

.signature-line {
  display: flex;
  align-items: flex-end;
  width: 250pt;
  height: 88pt;
  margin-bottom: 6pt;
  padding-bottom: 3pt;
  border-bottom: 0.75pt solid ${ink};
}
.seal { padding-top: 14pt; }

.cover { height: ${height - PAGE_HEIGHT_TOLERANCE}pt; overflow: hidden; }
.split { display: flex; justify-content: space-between; align-items: baseline; }
.fixed { flex: none; padding-left: 16pt; }
h1 { font-size: 32pt; line-height: 40pt; }
.status { padding: 2pt 10pt; border: 0.75pt solid; border-radius: 10pt; font-weight: 600; }
.cover-reference { padding: 2pt 0 10pt; border-bottom: 0.75pt solid ${ink}; font-size: 11pt; }
.cover-title { padding: 14pt 0; font-weight: 600; ${renderTextStyle(textStyles.title)} }
.cover-summary { display: flex; justify-content: space-between; align-items: flex-start; }
.cover-photo { margin-bottom: 18pt; background: ${card}; }
.cover-photo img { margin: 0 auto; background: ${white}; }
.facts { display: flex; flex-wrap: wrap; justify-content: space-between; }
.fact { padding: 4pt 0 6pt; border-top: 0.5pt solid ${line}; }
.contents-entry { padding-top: 2pt; }
.leader { flex: 1; margin: 0 4pt; border-bottom: 0.5pt solid ${line}; }

.single-line { min-width: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.single-line + .single-line { padding-left: 16pt; flex: 1; min-width: 30%; text-align: right; }
`;
}

/** The content security policy keeps the web view offline and script-free whatever `body` holds. */
export function renderHtmlDocument(body: Html[], contentSize: Size): string {
  const stylesheet = new Html(`<style>${renderStylesheet(contentSize)}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
        />
        ${stylesheet}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
