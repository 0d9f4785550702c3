import { useCallback, useState } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { useDevice } from "@/context/DeviceContext";
import { resolveFileUri } from "@/lib/files/paths";

export function PdfPreview({ fileUri }: { fileUri: string }) {
  const { PdfViewer } = useDevice().views;
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);
  const handleError = useCallback(() => setFailedFileUri(fileUri), [fileUri]);
  return (
    <View className="flex-1">
      {failedFileUri === fileUri ? (
        <EmptyState
          icon="document-lock-outline"
          title="This PDF cannot be shown"
          message="It may be password-protected. It is stored unchanged, and you can still share it."
        />
      ) : (
        <PdfViewer key={fileUri} path={resolveFileUri(fileUri)} onError={handleError} />
      )}
    </View>
  );
}
