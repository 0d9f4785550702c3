import { openClaimScreen, type ClaimFileProps } from "@/components/claims/claim-route";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LinkRow } from "@/components/ui/LinkRow";
import { ScreenFooter } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { partyRoleIcons } from "@/constants/icons";
import { partyRoleLabels } from "@/constants/labels";
import { getPartyDetails, getPartyName } from "@/lib/parties/party-details";
import { PARTY_ROLES, type Party, type PartyRole } from "@/shared/party";

function RoleSection({ role, parties }: { role: PartyRole; parties: Party[] }) {
  if (parties.length === 0) return null;
  return (
    <Section hasRows title={partyRoleLabels[role]} icon={partyRoleIcons[role]}>
      {parties.map((party) => (
        <LinkRow key={party.id} onPress={() => openClaimScreen(party.claimId, "party", party.id)}>
          <Text variant="strong">{getPartyName(party)}</Text>
          {getPartyDetails(party).map(({ label, value }) => (
            <Text key={label} variant="meta" color="secondary" numberOfLines={3}>
              {value}
            </Text>
          ))}
        </LinkRow>
      ))}
    </Section>
  );
}

export function PartiesTab({ claimFile: { claim, parties } }: ClaimFileProps) {
  return (
    <>
      {parties.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No parties yet"
          message="Note down witnesses, the other side or the police before they leave."
        />
      ) : (
        <ScrollContent>
          {PARTY_ROLES.map((role) => (
            <RoleSection
              key={role}
              role={role}
              parties={parties.filter((party) => party.role === role)}
            />
          ))}
        </ScrollContent>
      )}
      <ScreenFooter>
        <Button icon="add" label="Add party" onPress={() => openClaimScreen(claim.id, "party")} />
      </ScreenFooter>
    </>
  );
}
