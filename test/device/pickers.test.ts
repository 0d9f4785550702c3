import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { pickers } from "@/device/pickers";
import {
  CACHE_URI,
  createFile,
  createNativeError,
  DENIED_PERMISSION,
  GRANTED_PERMISSION,
} from "./native-fixtures";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const imagePicker = jest.mocked(ImagePicker);
const PHOTO_URI = `${CACHE_URI}ImagePicker/1f2e.jpg`;
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

function createPhotoResult(
  fields: Partial<ImagePicker.ImagePickerAsset> = {},
): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri: PHOTO_URI, width: 4000, height: 3000, ...fields }] };
}

function releaseUri(uri: string): Promise<void> {
  return pickers.releaseFile({ uri, name: "picked", sizeBytes: null });
}

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
});

describe("takePhoto", () => {
  test("returns denied without opening the camera", async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    expect(await pickers.takePhoto()).toEqual({ status: "denied" });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
    ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "unavailable"],
  ])("translates %s to %s", async (code, status) => {
    imagePicker.launchCameraAsync.mockRejectedValue(createNativeError(code));
    expect(await pickers.takePhoto()).toEqual({ status });
  });

  test("rethrows any other error", async () => {
    const error = createNativeError("ERR_FAILED_TO_WRITE_FILE");
    imagePicker.launchCameraAsync.mockRejectedValue(error);
    await expect(pickers.takePhoto()).rejects.toBe(error);
  });

  test("returns cancelled when the camera is closed", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await pickers.takePhoto()).toEqual({ status: "cancelled" });
  });

  test("tolerates a photo without a name, a size or EXIF data", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(
      createPhotoResult({ fileName: null, exif: null }),
    );
    expect(await pickers.takePhoto()).toEqual({
      status: "picked",
      files: [{ uri: PHOTO_URI, name: "1f2e.jpg", sizeBytes: null }],
    });
  });
});

describe("choosePhotos", () => {
  const dateTime = "2027:01:07 15:47:00";

  test("requests only still images with EXIF data, up to maxCount", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
    await pickers.choosePhotos(12);
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ["images"], exif: true, selectionLimit: 12 }),
    );
  });

  test("returns cancelled when the gallery is closed", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await pickers.choosePhotos(1)).toEqual({ status: "cancelled" });
  });

  test.each([
    [
      { DateTimeOriginal: dateTime, OffsetTimeOriginal: "+02:00" },
      { dateTime, utcOffset: "+02:00" },
    ],
    [{ DateTimeOriginal: dateTime }, { dateTime }],
    [{ Orientation: 1 }, undefined],
  ])("reads the capture time from EXIF %j", async (exif, exifTime) => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(
      createPhotoResult({ fileName: "IMG_1.HEIC", fileSize: 2048, exif }),
    );
    expect(await pickers.choosePhotos(1)).toEqual({
      status: "picked",
      files: [{ uri: PHOTO_URI, name: "IMG_1.HEIC", sizeBytes: 2048, exifTime }],
    });
  });
});

describe.each(["chooseDocuments", "chooseArchive"] as const)("%s", (methodName) => {
  test("returns cancelled when the picker is closed", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
    expect(await pickers[methodName]()).toEqual({ status: "cancelled" });
  });

  test("disables the picker's cache copy", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
    await pickers[methodName]();
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
  });

  test("reports a missing size as null", async () => {
    const file = { uri: "content://documents/7", name: "scan" };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
    expect(await pickers[methodName]()).toEqual({
      status: "picked",
      files: [{ ...file, sizeBytes: null }],
    });
  });
});

describe("takePendingPhotos", () => {
  test.each([null, CANCELLED_RESULT])("returns no files for the result %j", async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await pickers.takePendingPhotos()).toEqual([]);
  });

  test("returns the pending photos", async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(createPhotoResult());
    expect(await pickers.takePendingPhotos()).toMatchObject([{ uri: PHOTO_URI }]);
  });

  test("rejects for an error result", async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR_IO", message: "Unreadable" });
    await expect(pickers.takePendingPhotos()).rejects.toThrow("ERR_IO");
  });
});

describe("releaseFile", () => {
  test("deletes a copy in the cache directory", async () => {
    const file = createFile(PHOTO_URI);
    await releaseUri(file.uri);
    expect(file.exists).toBe(false);
  });

  test("succeeds when the copy was already purged", async () => {
    await expect(releaseUri(`${CACHE_URI}purged.jpg`)).resolves.toBeUndefined();
  });

  if (Platform.OS === "android") {
    test("keeps an original outside the cache directory", async () => {
      const file = createFile("file:///storage/DCIM/original.jpg");
      await releaseUri(file.uri);
      expect(file.exists).toBe(true);
    });
  } else {
    test("deletes the document picker's copy in the temporary inbox", async () => {
      const file = createFile("file:///container/tmp/app-Inbox/invoice.pdf");
      await releaseUri(file.uri);
      expect(file.exists).toBe(false);
    });
  }
});
