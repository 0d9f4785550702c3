import escapeHtml from "escape-html";

/** Markup that is already escaped. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type Interpolation = Html | Html[] | string | number | null;

function serializeValue(value: Interpolation): string {
  if (value === null) return "";
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return new Html(parts.join(""));
}
