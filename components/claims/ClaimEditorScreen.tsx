import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, type FieldErrors } from "react-hook-form";
import { FormScreen } from "@/components/ui/FormScreen";
import { showToast } from "@/components/ui/Toasts";
import { useServices } from "@/context/ServicesContext";
import { useSaveClaim } from "@/hooks/claims";
import { goBack, useDiscardGuard } from "@/hooks/navigation";
import { useTables } from "@/hooks/store";
import {
  createClaimFormSchema,
  getClaimFormValues,
  getNewClaimFormValues,
  type ClaimFormValues,
} from "@/lib/claims/claim-form";
import { getClaimHref, type ClaimFileProps } from "./claim-route";
import { ClaimSection, DamageSection, InsuranceSection } from "./ClaimFormSections";

/** An invalid text field takes the focus and scrolls into view; the date picker cannot. */
function announceDateError({ damageAt }: FieldErrors<ClaimFormValues>): void {
  if (damageAt) showToast("error", "Check the damage date.");
}

export function ClaimEditorScreen({ claimFile }: Partial<ClaimFileProps>) {
  const claim = claimFile?.claim;
  const services = useServices();
  const schema = createClaimFormSchema(useTables().claims, services.system.getLocale(), claim?.id);
  const [defaultValues] = useState(() =>
    claim ? getClaimFormValues(claim) : getNewClaimFormValues(services),
  );
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    mode: "onChange",
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const saveClaim = useSaveClaim(claim?.id);
  const exitAfterSave = useDiscardGuard(formState.isDirty);

  function submitForm(values: ClaimFormValues) {
    saveClaim.mutate(values, {
      onSuccess: (claimId) =>
        exitAfterSave(claim ? goBack : () => router.replace(getClaimHref(claimId))),
    });
  }

  return (
    <FormScreen
      title={claim ? "Edit claim" : "New claim"}
      saveStatus={saveClaim.status}
      onSave={handleSubmit(submitForm, announceDateError)}
    >
      <ClaimSection control={control} />
      <DamageSection control={control} />
      <InsuranceSection control={control} />
    </FormScreen>
  );
}
