import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/hooks/theme";
import type { Progress } from "@/lib/progress";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface ProgressDialogProps {
  title: string;
  /** The dialog is hidden while this is null. */
  progress: Progress | null;
  cancelLabel?: string;
  onCancel?(): void;
}

function ProgressBar({ label, fraction }: Progress) {
  const palette = usePalette();
  if (fraction === undefined) return <ActivityIndicator aria-label={label} color={palette.ink} />;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full bg-ink" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function ProgressDialog({
  title,
  progress,
  cancelLabel = "Cancel",
  onCancel,
}: ProgressDialogProps) {
  if (progress === null) return null;
  return (
    <Dialog
      title={title}
      message={progress.label}
      buttons={
        onCancel && (
          <Button variant="secondary" className="grow" label={cancelLabel} onPress={onCancel} />
        )
      }
    >
      <ProgressBar {...progress} />
    </Dialog>
  );
}
