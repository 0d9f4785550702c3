import { ReportList } from "@/components/report/ReportList";
import { Button } from "@/components/ui/Button";
import { DetailRows } from "@/components/ui/DetailRows";
import { ScreenFooter } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { claimFieldLabels, objectCategoryLabels } from "@/constants/labels";
import { getInsuranceDetails } from "@/lib/claims/insurance-details";
import { omitEmptyValues } from "@/lib/text/labelled-values";
import { formatDateTime } from "@/lib/time/timestamps";
import { openClaimScreen, type ClaimFileProps } from "./claim-route";
import { ClaimSummary } from "./ClaimSummary";

function TextSection({ title, icon, text }: { title: string; icon: IconName; text: string }) {
  if (text === "") return null;
  return (
    <Section title={title} icon={icon}>
      <Text selectable>{text}</Text>
    </Section>
  );
}

export function OverviewTab({ claimFile }: ClaimFileProps) {
  const { claim } = claimFile;
  const insuranceRows = getInsuranceDetails(claim);
  const detailRows = omitEmptyValues([
    { label: claimFieldLabels.objectCategory, value: objectCategoryLabels[claim.objectCategory] },
    { label: claimFieldLabels.location, value: claim.location },
    { label: "Last changed", value: formatDateTime(claim.updatedAt) },
  ]);

  return (
    <>
      <ScrollContent>
        <ClaimSummary claim={claim} />
        <ReportList claimFile={claimFile} />
        <Section hasRows title="Details" icon="list-outline">
          <DetailRows rows={detailRows} />
        </Section>
        <TextSection
          title={claimFieldLabels.description}
          icon="reader-outline"
          text={claim.description}
        />
        <TextSection title={claimFieldLabels.cause} icon="flash-outline" text={claim.cause} />
        {insuranceRows.length > 0 && (
          <Section hasRows title="Insurance" icon="umbrella-outline">
            <DetailRows rows={insuranceRows} />
          </Section>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="create-outline"
          label="Edit claim"
          onPress={() => openClaimScreen(claim.id, "edit")}
        />
      </ScreenFooter>
    </>
  );
}
