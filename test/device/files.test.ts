import { Directory, File } from "expo-file-system";
import { copyAsync, deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { files } from "@/device/files";
import type { FilePath } from "@/lib/device/files";
import { CACHE_URI, createFile, DATA_URI, resetFileSystem } from "./native-fixtures";

beforeEach(resetFileSystem);

describe("getDisplayUri", () => {
  test.each<[FilePath, string]>([
    ["data", DATA_URI],
    ["data/media/photo.jpg", `${DATA_URI}media/photo.jpg`],
    ["cache", CACHE_URI],
    ["cache/data/photo.jpg", `${CACHE_URI}data/photo.jpg`],
  ])("resolves %s", (path, expectedUri) => {
    expect(files.getDisplayUri(path)).toBe(expectedUri);
  });

  test("percent-encodes the characters that Android's URI parser rejects", () => {
    expect(files.getDisplayUri("cache/[a|b] 5%")).toBe(`${CACHE_URI}%5Ba%7Cb%5D%205%25`);
  });
});

describe("createDirectory", () => {
  test("keeps the contents of an existing directory", async () => {
    const file = createFile(`${DATA_URI}media/photo.jpg`);
    await files.createDirectory("data/media");
    expect(file.exists).toBe(true);
  });
});

describe("listDirectory", () => {
  test("returns an empty array for a missing directory", async () => {
    expect(await files.listDirectory("data/missing")).toEqual([]);
  });

  test("lists an existing directory with the asynchronous API", async () => {
    await files.createDirectory("data/media");
    jest.mocked(readDirectoryAsync).mockResolvedValueOnce(["photo.jpg"]);
    expect(await files.listDirectory("data/media")).toEqual(["photo.jpg"]);
    expect(readDirectoryAsync).toHaveBeenLastCalledWith(`${DATA_URI}media`);
  });

  test("rejects for an unreadable directory instead of reporting it as empty", async () => {
    await files.createDirectory("data");
    jest.mocked(readDirectoryAsync).mockRejectedValueOnce(new Error("EIO"));
    await expect(files.listDirectory("data")).rejects.toThrow("EIO");
  });
});

describe("getFileSize", () => {
  test("returns 0 for an empty file", async () => {
    createFile(`${CACHE_URI}empty`, "");
    expect(await files.getFileSize("cache/empty")).toBe(0);
  });

  test("returns null for a missing file", async () => {
    expect(await files.getFileSize("cache/missing")).toBeNull();
  });

  test("returns null for a directory", async () => {
    await files.createDirectory("cache/directory");
    expect(await files.getFileSize("cache/directory")).toBeNull();
  });
});

describe("writeBytes", () => {
  test("replaces the contents of an existing file", async () => {
    createFile(`${CACHE_URI}file`, "longer previous content");
    await files.writeBytes("cache/file", Uint8Array.of(1, 2, 3));
    expect(await files.readBytes("cache/file")).toEqual(Uint8Array.of(1, 2, 3));
  });

  test("rejects when the platform writes fewer bytes without an error", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      createFile(`${CACHE_URI}file`, "a");
    });
    await expect(files.writeBytes("cache/file", Uint8Array.of(1, 2, 3))).rejects.toThrow(
      "1 of 3 bytes",
    );
  });
});

describe("moveEntry", () => {
  test("renames a file", async () => {
    createFile(`${CACHE_URI}source`, "moved");
    await files.moveEntry("cache/source", "cache/target");
    expect(await files.readText("cache/target")).toBe("moved");
    expect(await files.getFileSize("cache/source")).toBeNull();
  });

  test("moves a directory with the directory API", async () => {
    // Unlike the native modules, the library's mock cannot move a directory to a new name.
    const moveDirectory = jest.spyOn(Directory.prototype, "move").mockResolvedValueOnce();
    await files.createDirectory("cache/source");
    await files.moveEntry("cache/source", "cache/target");
    expect(moveDirectory.mock.contexts).toStrictEqual([new Directory(`${CACHE_URI}source`)]);
    expect(moveDirectory.mock.calls).toStrictEqual([[new Directory(`${CACHE_URI}target`)]]);
  });

  test("rejects instead of nesting a directory inside an existing target", async () => {
    const sourceFile = createFile(`${CACHE_URI}source/table.json`);
    await files.createDirectory("cache/target");
    await expect(files.moveEntry("cache/source", "cache/target")).rejects.toThrow("already exists");
    expect(sourceFile.exists).toBe(true);
  });
});

describe("deleteEntry", () => {
  test("deletes idempotently with the asynchronous API", async () => {
    await files.deleteEntry("data/media");
    expect(deleteAsync).toHaveBeenLastCalledWith(`${DATA_URI}media`, { idempotent: true });
  });
});

test("copyPickedFile streams a content URI", async () => {
  await files.copyPickedFile("content://provider/7", "cache/source");
  expect(copyAsync).toHaveBeenCalledWith({
    from: "content://provider/7",
    to: `${CACHE_URI}source`,
  });
});
