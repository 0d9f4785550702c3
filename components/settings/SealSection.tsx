import { Field } from "@/components/ui/Field";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useSealFingerprint } from "@/hooks/seal";

export function SealSection() {
  const { data: fingerprint, error } = useSealFingerprint();
  return (
    <Section title="Digital seal" icon="finger-print-outline">
      <Field label="Certificate fingerprint" error={error?.message}>
        <Text variant="strong" selectable>
          {fingerprint ?? "…"}
        </Text>
      </Field>
      <Text color="secondary">
        Reports sealed on this device carry this fingerprint. The seal shows changes made after
        signing. It does not certify who you are or when you signed, so PDF readers list its issuer
        as unknown.
      </Text>
    </Section>
  );
}
