import type { PickedFile, Pickers, PickResult } from "@/lib/device/pickers";
import { getSimulation } from "./simulation";

export function createPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

type InputProperties = Partial<Pick<HTMLInputElement, "accept" | "capture" | "multiple">>;

function openFileDialog(properties: InputProperties): Promise<PickResult> {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    properties,
  );
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])].map(createPickedFile);
      input.remove();
      resolve(files.length > 0 ? { status: "picked", files } : { status: "cancelled" });
    };
    input.click();
  });
}

export const browserPickers: Pickers = {
  async takePhoto() {
    const { camera } = getSimulation();
    if (camera !== "allowed") return { status: camera };
    return openFileDialog({ accept: "image/*", capture: "environment" });
  },
  choosePhotos: () => openFileDialog({ accept: "image/*", multiple: true }),
  chooseDocuments: () => openFileDialog({ accept: "application/pdf,image/*", multiple: true }),
  chooseArchive: () => openFileDialog({}),
  // A browser keeps the page alive while its file dialog is open.
  takePendingPhotos: async () => [],
  releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),
};
