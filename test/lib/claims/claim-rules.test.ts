import { setClaimStatus, updateClaim } from "@/lib/claims/claim-commands";
import { getClaimFormValues } from "@/lib/claims/claim-form";
import { searchClaims, sortClaims } from "@/lib/claims/claim-list";
import { suggestClaimNumber } from "@/lib/claims/claim-number";
import { deleteAttachment, updateAttachment } from "@/lib/media/attachment-commands";
import { addNote, deleteNote } from "@/lib/notes/note-commands";
import { addParty, NEW_PARTY_FIELDS, updateParty } from "@/lib/parties/party-commands";
import { deleteReport } from "@/lib/report/report-commands";
import { addAttachment, addClaim, addFullClaim, addSketch } from "../../support/builders";
import { createMemoryServices } from "../../support/services";

let services;

beforeEach(() => {
  services = createMemoryServices();
});

afterEach(() => jest.useRealTimers());

function getFirstClaim() {
  return services.repository.getTables().claims[0];
}

test.each([
  [[], "2027-001"],
  [["2027-001", "2027-007", "2026-050", "2027-x"], "2027-008"],
  [["2027-999"], "2027-1000"],
])("after the numbers %p the suggestion is %p", (numbers, expected) => {
  expect(
    suggestClaimNumber(
      numbers.map((claimNumber) => ({ claimNumber })),
      2027,
    ),
  ).toBe(expected);
});

test.each([" ab-é ", "AB-É", "AB-E\u0301"])(
  "the number %p duplicates 'Ab-é'",
  async (claimNumber) => {
    await addClaim(services, { claimNumber: "Ab-é" });

    await expect(addClaim(services, { claimNumber })).rejects.toThrow("already in use");
  },
);

test("an edited claim may keep its own number", async () => {
  const claimId = await addClaim(services);

  await updateClaim(services, claimId, { ...getClaimFormValues(getFirstClaim()), title: "Edited" });

  expect(getFirstClaim().title).toBe("Edited");
});

test.each([
  ["a blank number", { claimNumber: " " }, "Enter a claim number."],
  ["a number of 41 characters", { claimNumber: "x".repeat(41) }, "at most 40"],
  ["a blank title", { title: "" }, "Enter a title."],
  ["a title of 121 characters", { title: "x".repeat(121) }, "at most 120"],
  ["a location of 501 characters", { location: "x".repeat(501) }, "at most 500"],
  ["a description of 50,001 characters", { description: "x".repeat(50_001) }, "at most 50,000"],
  ["a future date", { damageAt: "2999-01-01T00:00:00Z" }, "cannot be in the future"],
  ["a negative deductible", { deductible: "-1" }, "cannot be negative"],
])("a claim with %s is refused", async (_problem, values, message) => {
  await expect(addClaim(services, values)).rejects.toThrow(message);
});

test("an emoji counts as one character", async () => {
  await addClaim(services, { title: "🚗".repeat(120) });

  expect(getFirstClaim().title).toBe("🚗".repeat(120));
});

test.each(["", "a@example.com", " o'neil+x@sub.example.co.uk ", "info@müller.de"])(
  "a party's email may be %p",
  async (email) => {
    await addParty(services, await addClaim(services), { ...NEW_PARTY_FIELDS, name: "A", email });

    expect(services.repository.getTables().parties[0].email).toBe(email.trim());
  },
);

test.each(["a", "a@b", "a b@example.com", "a@example..com", "a@example.com\nBcc: b@example.com"])(
  "a party's email may not be %p",
  async (email) => {
    const addition = addParty(services, await addClaim(services), {
      ...NEW_PARTY_FIELDS,
      name: "A",
      email,
    });

    await expect(addition).rejects.toThrow("valid email address");
  },
);

test.each(
  Object.entries({
    "changing the status": ({ claims }) => setClaimStatus(services, claims[0].id, "settled"),
    "adding a photo": ({ claims }) => addAttachment(services, claims[0].id),
    "adding a sketch": ({ claims }) => addSketch(services, claims[0].id),
    "adding a note": ({ claims }) =>
      addNote(services, claims[0].id, { text: "x", viaVoice: false }),
    "editing a caption": ({ attachments }) =>
      updateAttachment(services, attachments[0].id, { caption: "x" }),
    "editing a party": ({ parties }) =>
      updateParty(services, parties[0].id, { ...parties[0], name: "x" }),
    "deleting an attachment": ({ attachments }) => deleteAttachment(services, attachments[0].id),
    "deleting a note": ({ notes }) => deleteNote(services, notes[0].id),
    "deleting a report": ({ reports }) => deleteReport(services, reports[0].id),
  }),
)("%s refreshes updatedAt on that claim only", async (_name, applyChange) => {
  await addFullClaim(services);
  await addClaim(services);
  jest.useFakeTimers({
    now: new Date("2099-06-01"),
    doNotFake: ["nextTick", "setImmediate", "setTimeout"],
  });

  await applyChange(services.repository.getTables());

  const { claims } = services.repository.getTables();
  expect(claims.map((claim) => claim.updatedAt.startsWith("2099"))).toEqual([true, false]);
});

const SEARCHED_CLAIMS = [
  { claimNumber: "2027-001", title: "Küche überflutet", description: "Große Straße" },
  { claimNumber: "2027-002", title: "Hail", description: "Parked in Łódź (north)" },
];

test.each([
  ["KUCHE", ["2027-001"]],
  ["strasse kuche", ["2027-001"]],
  ["lodz", ["2027-002"]],
  ["-002", ["2027-002"]],
  ["(north", ["2027-002"]],
  [" ", ["2027-001", "2027-002"]],
  [".*", []],
])("searching for %p finds %p", (query, expected) => {
  expect(searchClaims(SEARCHED_CLAIMS, query).map((claim) => claim.claimNumber)).toEqual(expected);
});

test("sorting compares instants, not clock readings", () => {
  const tokyo = { damageAt: "2027-01-07T18:00:00+09:00" };
  const london = { damageAt: "2027-01-07T12:00:00+00:00" };

  expect(sortClaims([tokyo, london], "damageAt")).toEqual([london, tokyo]);
});
