import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import { mailer } from "@/device/mailer";
import type { MailMessage } from "@/lib/device/sharing";
import { CACHE_URI } from "./native-fixtures";

jest.mock("expo-mail-composer");

const TEXT_FIELDS = { recipients: ["claims@example.com"], subject: "Report", body: "a < b" };
const MESSAGE: MailMessage = { ...TEXT_FIELDS, attachmentPaths: ["cache/Report 1.pdf"] };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
});

test("returns unavailable without composing when no mail account exists", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  expect(await mailer.composeMail(MESSAGE)).toBe("unavailable");
  expect(composeAsync).not.toHaveBeenCalled();
});

test("composes plain text with attachments as file URIs", async () => {
  await mailer.composeMail(MESSAGE);
  expect(composeAsync).toHaveBeenCalledWith({
    ...TEXT_FIELDS,
    isHtml: false,
    attachments: [`${CACHE_URI}Report%201.pdf`],
  });
});

test.each([
  [MailComposerStatus.SENT, "opened"],
  [MailComposerStatus.SAVED, "opened"],
  [MailComposerStatus.UNDETERMINED, "opened"],
  [MailComposerStatus.CANCELLED, "cancelled"],
])("translates the status %s to %s", async (status, expectedOutcome) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });
  expect(await mailer.composeMail(MESSAGE)).toBe(expectedOutcome);
});
