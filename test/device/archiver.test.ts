import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";
import { archiver } from "@/device/archiver";

jest.mock("react-native-zip-archive");

test("zips with decoded absolute paths", async () => {
  await archiver.zipDirectory("cache/staging", "cache/Backup März.zip");
  expect(zip).toHaveBeenCalledWith(
    "/mock/cache/staging",
    "/mock/cache/Backup März.zip",
    BEST_SPEED,
  );
});

test("unzips with decoded absolute paths", async () => {
  await archiver.unzipArchive("cache/Backup 100%.zip", "cache/staging");
  expect(unzip).toHaveBeenCalledWith("/mock/cache/Backup 100%.zip", "/mock/cache/staging");
});

test("lists entries with their uncompressed sizes", async () => {
  jest.mocked(listContents).mockResolvedValue([
    {
      path: "manifest.json",
      size: 900,
      compressedSize: 100,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);
  expect(await archiver.listEntries("cache/backup.zip")).toEqual([
    { path: "manifest.json", sizeBytes: 900, isDirectory: false },
  ]);
});
