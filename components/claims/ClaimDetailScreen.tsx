import { useState } from "react";
import { View } from "react-native";
import { MediaTab } from "@/components/media/MediaTab";
import { NotesTab } from "@/components/notes/NotesTab";
import { PartiesTab } from "@/components/parties/PartiesTab";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { Screen } from "@/components/ui/Screen";
import { Tabs, type TabOption } from "@/components/ui/Tabs";
import { useDeleteClaim } from "@/hooks/claims";
import { goBack } from "@/hooks/navigation";
import { formatCount } from "@/lib/text/quantities";
import { openClaimScreen, type ClaimFileProps } from "./claim-route";
import { OverviewTab } from "./OverviewTab";

const tabComponents = {
  overview: OverviewTab,
  media: MediaTab,
  parties: PartiesTab,
  notes: NotesTab,
};

type TabName = keyof typeof tabComponents;

export function ClaimDetailScreen({ claimFile }: ClaimFileProps) {
  const { claim, attachments, parties, notes, reports } = claimFile;
  const [tabName, setTabName] = useState<TabName>("overview");
  const deleteClaim = useDeleteClaim(claim.id);
  const ActiveTab = tabComponents[tabName];
  const tabs: TabOption<TabName>[] = [
    { value: "overview", label: "Overview" },
    { value: "media", label: "Media", count: attachments.length },
    { value: "parties", label: "Parties", count: parties.length },
    { value: "notes", label: "Notes", count: notes.length },
  ];
  const deleteMessage =
    `This removes the claim with its ${formatCount(attachments.length, "attachment")}, ` +
    `${formatCount(reports.length, "report")}, parties and notes. It cannot be undone.`;

  return (
    <Screen
      title="Claim"
      subtitle={`${claim.claimNumber} · ${claim.title}`}
      headerActions={
        <DeleteButton
          itemName="claim"
          message={deleteMessage}
          onConfirm={() => deleteClaim.mutate(undefined, { onSuccess: goBack })}
        />
      }
    >
      <View className="gap-2.5 border-b border-line bg-card pb-3 pt-1">
        <View className="px-3">
          <ButtonRow>
            <Button
              className="grow"
              icon="document-text-outline"
              label="Create Report"
              onPress={() => openClaimScreen(claim.id, "report-builder")}
            />
            <Button
              className="grow"
              variant="secondary"
              icon="mail-outline"
              label="Send by Email"
              onPress={() => openClaimScreen(claim.id, "email")}
            />
          </ButtonRow>
        </View>
        <Tabs label="Claim file" options={tabs} value={tabName} onChange={setTabName} />
      </View>
      <ActiveTab claimFile={claimFile} />
    </Screen>
  );
}
