import dayjs from "dayjs";
import { createClaim } from "@/lib/claims/claim-commands";
import {
  getDefaultObjectCategory,
  getNewClaimFormValues,
  type ClaimFormValues,
} from "@/lib/claims/claim-form";
import type { PickedFile } from "@/lib/device/pickers";
import { UserError } from "@/lib/errors";
import { updateAttachment } from "@/lib/media/attachment-commands";
import { formatImportFailure, importFiles, type ImportServices } from "@/lib/media/import-files";
import { addNote } from "@/lib/notes/note-commands";
import { addParty, NEW_PARTY_FIELDS } from "@/lib/parties/party-commands";
import type { Services } from "@/lib/services";
import { createTimestamp } from "@/lib/time/timestamps";
import { timestampSchema } from "@/shared/fields";
import type { ClaimInput } from "./schema";

type ClaimServices = ImportServices & Services<"system">;

function getFormValues(services: ClaimServices, claim: ClaimInput["claim"]): ClaimFormValues {
  const values = { ...getNewClaimFormValues(services), ...claim };
  const hasUtcOffset = timestampSchema.safeParse(values.damageAt).success;
  return {
    ...values,
    objectCategory: claim.objectCategory ?? getDefaultObjectCategory(values.damageType),
    damageAt: hasUtcOffset ? values.damageAt : createTimestamp(dayjs(values.damageAt).toDate()),
    deductible: String(values.deductible ?? ""),
  };
}

/** Creates the claim through the app's own commands, and returns its id. */
export async function importClaim(
  services: ClaimServices,
  { claim, parties = [], notes = [], attachments = [] }: ClaimInput,
  loadFile: (file: string) => Promise<PickedFile>,
): Promise<string> {
  const claimId = await createClaim(services, getFormValues(services, claim));
  for (const party of parties) await addParty(services, claimId, { ...NEW_PARTY_FIELDS, ...party });
  for (const note of notes) await addNote(services, claimId, { viaVoice: false, ...note });

  const pickedFiles = await Promise.all(attachments.map(({ file }) => loadFile(file)));
  const result = await importFiles(services, { claimId, source: "gallery", pickedFiles });
  if (result.failures.length > 0) {
    throw new UserError(result.failures.map(formatImportFailure).join("\n"));
  }
  for (const [index, attachmentId] of result.attachmentIds.entries()) {
    await updateAttachment(services, attachmentId, attachments[index] ?? {});
  }
  return claimId;
}
