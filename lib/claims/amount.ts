import type { Claim } from "@/shared/claim";
import { MAX_AMOUNT_INTEGER_DIGITS } from "@/shared/limits";

type AmountResult = { amount: string | null } | { error: string };

const MAX_INPUT_LENGTH = 40;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Inner groups may have two digits, as in the Indian "1,50,000".
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const TOO_LARGE_ERROR = "This amount is too large.";

/** Maps what localised keypads and pasted text contain to ASCII digits and separators. */
function normalizeAmount(input: string): string {
  return input
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'")
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, "")
    .trim()
    .replace(/([.,])[-–]+$/, "$100");
}

/** Parses a typed amount into a decimal string such as "1500.00", or null if `input` is blank. */
export function parseAmount(input: string, groupingSeparator: string | null): AmountResult {
  if (input.trim() === "") return { amount: null };
  if (input.trim().length > MAX_INPUT_LENGTH) return { error: TOO_LARGE_ERROR };
  const text = normalizeAmount(input);
  if (/^[-−]/.test(text)) return { error: "The deductible cannot be negative." };

  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  if (separator && separator !== groupingSeparator) {
    return {
      error:
        `It is unclear whether "${separator}" marks thousands or decimals. ` +
        `Type ${leadingDigits}${trailingDigits}, or use at most two decimals.`,
    };
  }

  const grouped = GROUPED_PATTERN.exec(text);
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  const integerDigits = (grouped?.[1] ?? ungrouped?.[1] ?? "").replace(/\D/g, "");
  const fractionDigits = grouped?.[3] ?? ungrouped?.[2] ?? "";
  if (integerDigits === "" && fractionDigits === "") {
    return { error: "Enter an amount with at most two decimals, such as 150 or 150.50." };
  }
  if (integerDigits.length > MAX_AMOUNT_INTEGER_DIGITS) return { error: TOO_LARGE_ERROR };
  return { amount: `${Number(integerDigits)}.${fractionDigits.padEnd(2, "0")}` };
}

/** Returns text such as "EUR 1,500.00", or "" if the claim has no deductible. */
export function formatDeductible({ deductible, currency }: Claim): string {
  if (deductible === null) return "";
  return `${currency} ${Number(deductible).toLocaleString("en-US", { minimumFractionDigits: 2 })}`;
}
