import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/context/ServicesContext";
import {
  deleteAttachment,
  moveAttachment,
  updateAttachment,
  type MoveDirection,
} from "@/lib/media/attachment-commands";
import type { ImportResult, ImportSource } from "@/lib/media/import-files";
import { importPendingPhotos, pickAndImportFiles } from "@/lib/media/pick-files";
import type { AttachmentFields } from "@/shared/attachment";
import { useForegroundListener } from "./app-state";
import { useTask } from "./tasks";

export function useImportFiles(claimId: string) {
  const services = useServices();
  return useTask((source: ImportSource, options) =>
    pickAndImportFiles(services, { claimId, source }, options),
  );
}

/** Checks at launch and on resume for photos taken while Android had destroyed the app. */
export function usePendingPhotoImport(onImported: (result: ImportResult) => void): void {
  const services = useServices();
  const { mutate } = useMutation({
    mutationFn: () => importPendingPhotos(services),
    onSuccess: (result) => result && onImported(result),
  });
  useEffect(() => mutate(), [mutate]);
  useForegroundListener(mutate);
}

export function useUpdateAttachment() {
  const services = useServices();
  return useMutation({
    mutationFn: ({ id, ...fields }: { id: string } & Partial<AttachmentFields>) =>
      updateAttachment(services, id, fields),
  });
}

export function useMoveAttachment(attachmentId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (direction: MoveDirection) => moveAttachment(services, attachmentId, direction),
  });
}

export function useDeleteAttachment(attachmentId: string) {
  const services = useServices();
  return useMutation({ mutationFn: () => deleteAttachment(services, attachmentId) });
}
