import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, type Control } from "react-hook-form";
import type { ClaimScreenProps } from "@/components/claims/claim-route";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextField } from "@/components/ui/FormTextField";
import { createOptions } from "@/components/ui/options";
import { Section } from "@/components/ui/Section";
import { SelectField } from "@/components/ui/SelectField";
import { partyRoleIcons } from "@/constants/icons";
import { partyFieldLabels as labels, partyRoleLabels } from "@/constants/labels";
import { useDiscardGuard, useLastDefined } from "@/hooks/navigation";
import { useDeleteParty, useSaveParty } from "@/hooks/parties";
import { NEW_PARTY_FIELDS } from "@/lib/parties/party-commands";
import { PARTY_ROLES, partyFieldsSchema, type PartyFields } from "@/shared/party";

const ROLE_OPTIONS = createOptions(PARTY_ROLES, partyRoleLabels, partyRoleIcons);

function PartyForm({ control }: { control: Control<PartyFields> }) {
  const { field: role } = useController({ control, name: "role" });
  const { field: reference, fieldState: referenceState } = useController({
    control,
    name: "reference",
  });
  // A filled reference is printed whatever the role, so it must stay visible and editable.
  const showsReference =
    role.value === "insurer" || reference.value !== "" || referenceState.isDirty;

  return (
    <Section title="Contact" icon="person-outline">
      <SelectField
        label={labels.role}
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={labels.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="company"
        label={labels.company}
        autoCapitalize="words"
      />
      {showsReference && (
        <FormTextField
          control={control}
          name="reference"
          label={labels.reference}
          autoCorrect={false}
        />
      )}
      <FormTextField control={control} name="phone" label={labels.phone} inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label={labels.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="address" label={labels.address} multiline />
      <FormTextField control={control} name="notes" label={labels.notes} multiline />
    </Section>
  );
}

export function PartyEditorScreen({ claimFile, itemId }: ClaimScreenProps) {
  const party = useLastDefined(claimFile.parties.find(({ id }) => id === itemId));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: party ?? NEW_PARTY_FIELDS,
    resolver: zodResolver(partyFieldsSchema),
  });
  const saveParty = useSaveParty(claimFile.claim.id, party?.id);
  const deleteParty = useDeleteParty();
  const exitAfterSave = useDiscardGuard(formState.isDirty);
  const callbacks = { onSuccess: () => exitAfterSave() };

  return (
    <FormScreen
      title={party ? "Edit party" : "New party"}
      headerActions={
        party && (
          <DeleteButton
            itemName="party"
            onConfirm={() => deleteParty.mutate(party.id, callbacks)}
          />
        )
      }
      saveStatus={saveParty.status}
      onSave={handleSubmit((fields) => saveParty.mutate(fields, callbacks))}
    >
      <PartyForm control={control} />
    </FormScreen>
  );
}
