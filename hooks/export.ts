import { useDevice } from "@/context/DeviceContext";
import type { ExportFile } from "@/lib/export/export-files";
import { shareFile, shareFiles } from "@/lib/export/share-files";
import { useExclusiveMutation } from "./tasks";

export function useShareFile() {
  const device = useDevice();
  return useExclusiveMutation({ mutationFn: (file: ExportFile) => shareFile(device, file) });
}

export function useShareFiles(archiveTitle: string) {
  const device = useDevice();
  return useExclusiveMutation({
    mutationFn: (files: ExportFile[]) => shareFiles(device, files, archiveTitle),
  });
}
