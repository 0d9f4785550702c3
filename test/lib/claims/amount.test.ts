import { assert, integer, constantFrom, property } from "fast-check";
import { parseAmount } from "@/lib/claims/amount";

test.each([
  ["150", "150.00"],
  ["150.5", "150.50"],
  ["150,50", "150.50"],
  ["1,500.00", "1500.00"],
  ["1.500,00", "1500.00"],
  ["1 500", "1500.00"],
  ["1\u202f500,5", "1500.50"],
  ["1’500.00", "1500.00"],
  ["1,50,000", "150000.00"],
  ["1.500.000", "1500000.00"],
  [" € 150 ", "150.00"],
  ["150,-", "150.00"],
  ["１５０", "150.00"],
  ["١٥٠٫٥", "150.50"],
  [".5", "0.50"],
  ["0", "0.00"],
  ["  ", null],
])("%p is the amount %p", (input, amount) => {
  expect(parseAmount(input, ",")).toEqual({ amount });
});

test.each([",", "."])(
  "a lone %p before three digits groups thousands where the device uses it so",
  (separator) => {
    expect(parseAmount(`1${separator}500`, separator)).toEqual({ amount: "1500.00" });
  },
);

test.each([
  ["1.500", "unclear"],
  ["-5", "negative"],
  ["1234.567", "two decimals"],
  ["0,500", "two decimals"],
  ["1,5,0", "Enter an amount"],
  ["1,500,00", "Enter an amount"],
  ["1e3", "Enter an amount"],
  [".", "Enter an amount"],
  ["1".repeat(13), "too large"],
])("%p is refused with a message that says %p", (input, message) => {
  expect(parseAmount(input, ",")).toEqual({ error: expect.stringContaining(message) });
});

test("an amount with two decimals parses the same in every locale's spelling", () => {
  const locales = constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "ar-EG");
  assert(
    property(integer({ min: 0, max: 1e13 }), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseAmount(text, null)).toEqual({ amount: (cents / 100).toFixed(2) });
    }),
    { seed: 1 },
  );
});
