import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { MessageDialog } from "@/components/ui/MessageDialog";
import { Text } from "@/components/ui/Text";
import { useDevice } from "@/context/DeviceContext";
import type { PickOutcome } from "@/lib/media/pick-files";
import { formatCount } from "@/lib/text/quantities";

const cameraProblems = {
  denied: {
    title: "Camera access is off",
    message:
      "Claimfolio does not have permission to use the camera. Allow it in your device's settings, or choose a photo from your gallery.",
  },
  unavailable: {
    title: "No camera available",
    message:
      "The camera cannot be opened on this device. You can choose a photo from your gallery.",
  },
};

interface ImportOutcomeDialogProps {
  outcome: PickOutcome;
  onChoosePhoto(): void;
  onClose(): void;
}

/** Explains an import that did not fully succeed; renders nothing otherwise. */
export function ImportOutcomeDialog({ outcome, onChoosePhoto, onClose }: ImportOutcomeDialogProps) {
  const { system } = useDevice();
  if (outcome.status === "cancelled") return null;

  if (outcome.status !== "imported") {
    return (
      <Dialog
        {...cameraProblems[outcome.status]}
        onClose={onClose}
        buttons={
          <>
            {outcome.status === "denied" && (
              <Button
                className="w-full"
                label="Open settings"
                onPress={() => system.openAppSettings().then(onClose)}
              />
            )}
            <Button variant="secondary" className="grow" label="Close" onPress={onClose} />
            <Button
              variant="secondary"
              className="grow"
              label="Choose photo"
              onPress={onChoosePhoto}
            />
          </>
        }
      />
    );
  }

  const { attachmentIds, failures } = outcome;
  if (failures.length === 0) return null;
  return (
    <MessageDialog
      title={`${formatCount(failures.length, "file")} not added`}
      message={
        attachmentIds.length > 0
          ? `${formatCount(attachmentIds.length, "other file")} added.`
          : undefined
      }
      onClose={onClose}
    >
      {failures.map(({ fileName, reason }, index) => (
        <View key={index}>
          <Text variant="strong">{fileName}</Text>
          <Text variant="meta" color="red">
            {reason}
          </Text>
        </View>
      ))}
    </MessageDialog>
  );
}
