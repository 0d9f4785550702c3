import type { Device } from "@/lib/device";
import type { PickedFile } from "@/lib/device/pickers";
import { openRepository } from "@/lib/store/open-repository";
import { loadSvgImage, renderToBytes } from "../browser/images";
import { createPickedFile } from "../browser/pickers";
import { importClaim } from "../claim-input/import-claim";
import { ILLUSTRATION_SIZE, illustrations } from "./illustrations";
import { SAMPLE_CLAIMS } from "./sample-claims";

async function renderIllustration(fileName: string): Promise<PickedFile> {
  const markup = illustrations[fileName];
  if (!markup) throw new Error(`no illustration has the fileName ${fileName}`);
  const image = await loadSvgImage(markup);
  const bytes = await renderToBytes(
    ILLUSTRATION_SIZE,
    (context) => context.drawImage(image, 0, 0),
    { type: "image/jpeg" },
  );
  return createPickedFile(new File([bytes], fileName));
}

export async function loadSampleClaims(device: Device): Promise<void> {
  const { repository } = await openRepository(device);
  for (const claim of SAMPLE_CLAIMS)
    await importClaim({ ...device, repository }, claim, renderIllustration);
}
