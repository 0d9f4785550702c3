import { Button } from "@/components/ui/Button";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/context/ConfirmContext";
import { useDeleteAllData } from "@/hooks/settings";
import { useTables } from "@/hooks/store";
import { sumSizeBytes } from "@/lib/files/disk-space";
import { formatCount, formatFileSize } from "@/lib/text/quantities";

const PRIVACY_STATEMENT = [
  "Claimfolio stores your claims, photos, contacts, notes, signatures and reports on this device only. Location data is removed from photos, and dictation runs on the device.",
  "Nothing is collected: there is no account, server or analytics. Data leaves the device only when you share or email it.",
  "Your GDPR rights are in your own hands: create a backup to export everything, or delete all data to erase it.",
].join("\n\n");

export function PrivacySection() {
  const { claims, attachments, reports } = useTables();
  const requestConfirmation = useConfirm();
  const deleteAllData = useDeleteAllData();

  async function confirmDeletion() {
    const size = formatFileSize(sumSizeBytes([...attachments, ...reports]));
    const isConfirmed = await requestConfirmation({
      title: "Delete all data?",
      message:
        `This erases ${formatCount(claims.length, "claim")}, ${formatCount(attachments.length, "attachment")} ` +
        `and ${formatCount(reports.length, "report")} (${size}), your settings and the seal's key. ` +
        "It cannot be undone.",
      confirmLabel: "Delete everything",
    });
    if (isConfirmed) deleteAllData.mutate();
  }

  return (
    <Section title="Privacy" icon="lock-closed-outline">
      <Text color="secondary">{PRIVACY_STATEMENT}</Text>
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label="Delete all data"
        onPress={confirmDeletion}
      />
      <ProgressDialog
        title="Deleting all data"
        progress={deleteAllData.isPending ? { label: "Please wait" } : null}
      />
    </Section>
  );
}
