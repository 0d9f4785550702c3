import { memo, useState } from "react";
import { View } from "react-native";
import { openClaimScreen, type ClaimFileProps } from "@/components/claims/claim-route";
import { EmptyState } from "@/components/ui/EmptyState";
import { Tabs, type TabOption } from "@/components/ui/Tabs";
import {
  labelAllAttachments,
  labelAttachments,
  MEDIA_TYPES,
  type MediaType,
} from "@/lib/media/attachment-kinds";
import { sectionTitles } from "@/lib/report/content";
import { ThumbnailGrid } from "./ThumbnailGrid";

type MediaFilter = MediaType | "all";

const FILTER_OPTIONS = (["all", ...MEDIA_TYPES] as const).map<TabOption<MediaFilter>>((value) => ({
  value,
  label: value === "all" ? "All" : sectionTitles[value],
  color: "grey",
}));

// Memoised, so that the grid does not render again with each progress update of an import.
export const MediaGallery = memo(function MediaGallery({ claimFile }: ClaimFileProps) {
  const { claim, attachments } = claimFile;
  const [filter, setFilter] = useState<MediaFilter>("all");
  const items =
    filter === "all" ? labelAllAttachments(attachments) : labelAttachments(attachments, filter);

  if (attachments.length === 0) {
    return (
      <EmptyState
        icon="camera-outline"
        title="No media yet"
        message="Start with a wide shot of the whole scene, then move in close on each damaged spot."
      />
    );
  }
  return (
    <View className="flex-1 pt-3">
      <Tabs label="Media type" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      {items.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title={`No ${filter} yet`}
          message="Tap Add to put one into this claim."
        />
      ) : (
        <ThumbnailGrid
          items={items}
          onSelect={({ id }) => openClaimScreen(claim.id, "attachment", id)}
        />
      )}
    </View>
  );
});
