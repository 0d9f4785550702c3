import { View } from "react-native";
import { AspectFit } from "@/components/ui/AspectFit";
import { resolveFileUri } from "@/lib/files/paths";
import type { LabelledAttachment } from "@/lib/media/attachment-kinds";
import { isImageAttachment } from "@/shared/attachment";
import { PdfPreview } from "./PdfPreview";
import { StoredImage } from "./StoredImage";

export function AttachmentPreview({ attachment, label }: LabelledAttachment) {
  if (!isImageAttachment(attachment)) return <PdfPreview fileUri={attachment.fileUri} />;
  return (
    <AspectFit contentSize={attachment}>
      {(size) => (
        <View className="bg-white" style={size}>
          <StoredImage path={resolveFileUri(attachment.fileUri)} label={label} />
        </View>
      )}
    </AspectFit>
  );
}
