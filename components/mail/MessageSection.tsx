import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { FormTextField } from "@/components/ui/FormTextField";
import { Section } from "@/components/ui/Section";
import { partyRoleLabels } from "@/constants/labels";
import {
  hasAddress,
  parseRecipients,
  toggleRecipient,
  type MailFormValues,
} from "@/lib/mail/mail-form";
import { getPartyName } from "@/lib/parties/party-details";
import type { Party } from "@/shared/party";

interface MessageSectionProps {
  control: Control<MailFormValues>;
  parties: Party[];
}

function RecipientChips({ control, parties }: MessageSectionProps) {
  const { value, onChange } = useController({ control, name: "recipients" }).field;
  const partiesWithEmail = parties.filter((party) => party.email !== "");
  if (partiesWithEmail.length === 0) return null;
  return (
    <View className="-mt-2 flex-row flex-wrap gap-2">
      {partiesWithEmail.map((party) => (
        <Chip
          key={party.id}
          role="checkbox"
          label={`${getPartyName(party)} · ${partyRoleLabels[party.role]}`}
          isChecked={hasAddress(parseRecipients(value), party.email)}
          onPress={() => onChange(toggleRecipient(value, party.email))}
        />
      ))}
    </View>
  );
}

export function MessageSection({ control, parties }: MessageSectionProps) {
  return (
    <Section title="Email" icon="mail-outline">
      <FormTextField
        control={control}
        name="recipients"
        label="Recipients"
        placeholder="claims@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RecipientChips control={control} parties={parties} />
      <FormTextField control={control} name="subject" label="Subject" />
      <FormTextField control={control} name="body" label="Message" multiline className="h-44" />
    </Section>
  );
}
