import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { printer } from "@/device/printer";
import { CACHE_URI, createFile } from "./native-fixtures";

jest.mock("expo-print");

const PDF_URI = `${CACHE_URI}Print/output.pdf`;
const A4_SIZE = { width: 595, height: 842 };

beforeEach(() => {
  createFile(PDF_URI, "%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test("prints at pageSize, independent of the system font scale", async () => {
  await printer.printToPdf("<p>Report</p>", A4_SIZE);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Report</p>",
    ...A4_SIZE,
    textZoom: 100,
  });
});

test("returns the PDF's bytes", async () => {
  expect(String.fromCharCode(...(await printer.printToPdf("", A4_SIZE)))).toBe("%PDF");
});

test("deletes the temporary PDF", async () => {
  await printer.printToPdf("", A4_SIZE);
  expect(new File(PDF_URI).exists).toBe(false);
});

test("deletes the temporary PDF when reading it fails", async () => {
  jest.spyOn(File.prototype, "bytes").mockRejectedValueOnce(new Error("ENOMEM"));
  await expect(printer.printToPdf("", A4_SIZE)).rejects.toThrow("ENOMEM");
  expect(new File(PDF_URI).exists).toBe(false);
});
