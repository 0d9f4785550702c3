import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/components/ui/FormTextField";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/Toasts";
import { useDiscardGuard } from "@/hooks/navigation";
import { useSettings, useUpdateSettings } from "@/hooks/settings";
import { preferencesSchema, type Preferences } from "@/shared/settings";

export function PreferencesSection() {
  const { reporterName, defaultEmailMessage } = useSettings();
  const updateSettings = useUpdateSettings();
  const { control, formState, handleSubmit, reset } = useForm({
    values: { reporterName, defaultEmailMessage },
    mode: "onChange",
    resolver: zodResolver(preferencesSchema),
  });
  useDiscardGuard(formState.isDirty);

  function submitForm(preferences: Preferences) {
    updateSettings.mutate(preferences, {
      onSuccess() {
        reset(preferences);
        showToast("success", "Settings saved.");
      },
    });
  }

  return (
    <Section title="Reports and email" icon="person-outline">
      <FormTextField
        control={control}
        name="reporterName"
        label="Reporter name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="defaultEmailMessage"
        label="Default email message"
        multiline
        className="h-44"
      />
      {formState.isDirty && (
        <Button label="Save" isBusy={updateSettings.isPending} onPress={handleSubmit(submitForm)} />
      )}
    </Section>
  );
}
