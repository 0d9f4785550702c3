import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { Printer } from "@/lib/device/printer";

export const printer: Printer = {
  async printToPdf(html, { width, height }) {
    // Without `textZoom`, Android applies the system font scale to the report.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const temporaryFile = new File(uri);
    try {
      return await temporaryFile.bytes();
    } finally {
      temporaryFile.delete();
    }
  },
};
