import type { RefObject } from "react";
import type { View } from "react-native";
import { useServices } from "@/context/ServicesContext";
import type { FilePath } from "@/lib/device/files";
import type { Size } from "@/lib/device/images";
import { captureSignature } from "@/lib/drawing/signature";
import { saveSketch, type SketchDraft } from "@/lib/drawing/sketch-commands";
import type { Sketch } from "@/shared/sketch";
import { useTables } from "./store";
import { useExclusiveMutation } from "./tasks";

type ViewRef = RefObject<View | null>;

function getMountedView({ current }: ViewRef): View {
  if (current === null) throw new Error("viewRef is not attached to a mounted view");
  return current;
}

export function useCaptureSignature(viewRef: ViewRef) {
  const services = useServices();
  return useExclusiveMutation<FilePath, Size>({
    mutationFn: (cropSize) => captureSignature(services, getMountedView(viewRef), cropSize),
  });
}

export function useSaveSketch(viewRef: ViewRef) {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: (draft: SketchDraft) => saveSketch(services, getMountedView(viewRef), draft),
  });
}

export function useSketch(attachmentId: string | undefined): Sketch | undefined {
  return useTables().sketches.find((sketch) => sketch.attachmentId === attachmentId);
}

export function useIsSketchBackground(attachmentId: string): boolean {
  return useTables().sketches.some((sketch) => sketch.backgroundAttachmentId === attachmentId);
}
