import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Sharing } from "@/lib/device/sharing";
import { hasErrorCode } from "./error-code";
import { resolveUri } from "./paths";

const ANDROID_CANCELLED_CODE = "ERR_PICKER_CANCELLED";
const IOS_CANCELLED_CODE = "ERR_FILE_PICKING_CANCELLED";

export const sharing: Sharing = {
  shareFile: (path, mimeType) => shareAsync(resolveUri(path), { mimeType }),

  async saveToDirectory(path) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      await new File(resolveUri(path)).copy(directory);
      return "saved";
    } catch (error) {
      if (hasErrorCode(error, ANDROID_CANCELLED_CODE, IOS_CANCELLED_CODE)) return "cancelled";
      throw error;
    }
  },
};
