import { useState } from "react";
import { openClaimScreen, type ClaimFileProps } from "@/components/claims/claim-route";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import type { Option } from "@/components/ui/options";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { ScreenFooter } from "@/components/ui/Screen";
import { useImportFiles } from "@/hooks/media";
import type { ImportSource } from "@/lib/media/import-files";
import { ImportOutcomeDialog } from "./ImportOutcomeDialog";
import { MediaGallery } from "./MediaGallery";
import { showToast } from "@/components/ui/Toasts";
import { ATTACHMENT_LIMIT_MESSAGE } from "@/lib/media/attachment-rows";
import { MAX_ATTACHMENT_COUNT } from "@/shared/limits";

type AddAction = ImportSource | "sketch";

const ADD_OPTIONS: Option<AddAction>[] = [
  { value: "camera", label: "Take photo", icon: "camera-outline" },
  { value: "gallery", label: "Choose photo", icon: "images-outline" },
  { value: "documents", label: "Import file", icon: "document-attach-outline" },
  { value: "sketch", label: "New sketch", icon: "brush-outline" },
];

export function MediaTab({ claimFile }: ClaimFileProps) {
  const { claim, attachments } = claimFile;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const importFiles = useImportFiles(claim.id);

  function runAddAction(action: AddAction) {
    if (action !== "sketch") importFiles.mutate(action);
    else if (attachments.length < MAX_ATTACHMENT_COUNT) openClaimScreen(claim.id, "sketch");
    else showToast("error", ATTACHMENT_LIMIT_MESSAGE);
  }

  return (
    <>
      <MediaGallery claimFile={claimFile} />
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            className="grow"
            icon="add"
            label="Add"
            onPress={() => setIsMenuOpen(true)}
          />
          <Button
            className="grow-[2]"
            icon="camera-outline"
            label="Take photo"
            onPress={() => importFiles.mutate("camera")}
          />
        </ButtonRow>
      </ScreenFooter>
      {isMenuOpen && (
        <OptionSheet
          title="Add to claim"
          options={ADD_OPTIONS}
          onSelect={runAddAction}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <ProgressDialog
        title="Adding files"
        progress={importFiles.progress}
        cancelLabel="Stop"
        onCancel={importFiles.cancel}
      />
      {importFiles.data && (
        <ImportOutcomeDialog
          outcome={importFiles.data}
          onChoosePhoto={() => importFiles.mutate("gallery")}
          onClose={importFiles.reset}
        />
      )}
    </>
  );
}
