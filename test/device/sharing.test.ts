import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sharing } from "@/device/sharing";
import { CACHE_URI, createFile, createNativeError, resetFileSystem } from "./native-fixtures";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

beforeEach(() => {
  resetFileSystem();
  createFile(`${CACHE_URI}backup.zip`, "archive");
  pickDirectory.mockResolvedValue(Paths.document);
});

test("shareFile passes the file's URI and MIME type", async () => {
  await sharing.shareFile("cache/backup.zip", "application/zip");
  expect(shareAsync).toHaveBeenCalledWith(`${CACHE_URI}backup.zip`, {
    mimeType: "application/zip",
  });
});

test("saveToDirectory copies the file under its own name", async () => {
  expect(await sharing.saveToDirectory("cache/backup.zip")).toBe("saved");
  expect(await new File(Paths.document, "backup.zip").text()).toBe("archive");
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "saveToDirectory translates %s to cancelled",
  async (code) => {
    pickDirectory.mockRejectedValue(createNativeError(code));
    expect(await sharing.saveToDirectory("cache/backup.zip")).toBe("cancelled");
  },
);

test("saveToDirectory rejects instead of overwriting a file of the same name", async () => {
  const existingFile = createFile(`${Paths.document.uri}backup.zip`, "previous archive");
  await expect(sharing.saveToDirectory("cache/backup.zip")).rejects.toThrow("exists");
  expect(await existingFile.text()).toBe("previous archive");
});
