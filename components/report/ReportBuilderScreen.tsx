import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import {
  getClaimScreenHref,
  openClaimScreen,
  type ClaimFileProps,
} from "@/components/claims/claim-route";
import { StoredImage } from "@/components/media/StoredImage";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useDevice } from "@/context/DeviceContext";
import { useSignature } from "@/context/SignatureContext";
import { useDiscardGuard } from "@/hooks/navigation";
import { useGenerateReport, usePreparedImages } from "@/hooks/report";
import { useSettings, useUpdateSettings } from "@/hooks/settings";
import { DEFAULT_SELECTION } from "@/lib/report/content";
import { getDefaultPaper } from "@/lib/report/layout/paper";
import { planReport } from "@/lib/report/layout/plan";
import { formatCount, formatFileSize } from "@/lib/text/quantities";
import { reportSchema, type Report } from "@/shared/report";
import { ContentSelector } from "./ContentSelector";
import { SizeWarning } from "./SizeWarning";

const signerSchema = reportSchema.pick({ signerName: true });

type Signer = Pick<Report, "signerName">;

export function ReportBuilderScreen({ claimFile }: ClaimFileProps) {
  const claimId = claimFile.claim.id;
  const { system } = useDevice();
  const [savedReporterName] = useState(useSettings().reporterName);
  const updateSettings = useUpdateSettings();
  const { signaturePath, setSignaturePath } = useSignature();
  const { control, handleSubmit } = useForm({
    defaultValues: { signerName: savedReporterName },
    mode: "onChange",
    resolver: zodResolver(signerSchema),
  });

  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [paper] = useState(() => getDefaultPaper(system.getLocale()));
  const plan = useMemo(
    () => planReport(claimFile, selection, paper),
    [claimFile, selection, paper],
  );
  const { imageCache, estimatedBytes } = usePreparedImages(plan);
  const { mutate: generateReport, progress, cancel, errorMessage } = useGenerateReport();
  const exitAfterSave = useDiscardGuard(signaturePath !== null || selection !== DEFAULT_SELECTION);

  // A signature is used for one report only.
  useEffect(() => () => setSignaturePath(null), [setSignaturePath]);

  function rememberReporterName(signerName: string) {
    if (savedReporterName === "") updateSettings.mutate({ reporterName: signerName });
  }

  function openSignaturePad({ signerName }: Signer) {
    rememberReporterName(signerName);
    Keyboard.dismiss();
    openClaimScreen(claimId, "signature");
  }

  function showReport(report: Report) {
    setSignaturePath(null);
    exitAfterSave(() => router.replace(getClaimScreenHref(claimId, "report", report.id)));
  }

  function startGeneration({ signerName }: Signer) {
    if (signaturePath === null) return;
    rememberReporterName(signerName);
    const request = { claimId, selection, paper, signerName, signaturePath, imageCache };
    generateReport(request, { onSuccess: showReport });
  }

  return (
    <Screen title="Create Report" subtitle={claimFile.claim.title}>
      <ScrollContent>
        <SizeWarning plan={plan} estimatedBytes={estimatedBytes} />
        <Section title="Signature" icon="create-outline">
          <FormTextField
            control={control}
            name="signerName"
            label="Reporter name"
            autoComplete="name"
            autoCapitalize="words"
          />
          {signaturePath !== null && (
            <View className="rounded-control border border-line bg-white p-3">
              <View className="h-16">
                <StoredImage path={signaturePath} label="Your signature" contentFit="contain" />
              </View>
            </View>
          )}
        </Section>
        <ContentSelector claimFile={claimFile} selection={selection} onChange={setSelection} />
      </ScrollContent>
      <ScreenFooter>
        {errorMessage !== null && <Notice severity="error" message={errorMessage} />}
        <Text variant="meta" color="secondary" className="text-center">
          {formatCount(plan.figures.length, "image")} · Estimated size{" "}
          {formatFileSize(estimatedBytes)}
        </Text>
        <ButtonRow>
          <Button
            variant={signaturePath ? "secondary" : "primary"}
            className="grow"
            icon="create-outline"
            label={signaturePath ? "Sign again" : "Sign"}
            onPress={handleSubmit(openSignaturePad)}
          />
          <Button
            variant={signaturePath ? "primary" : "secondary"}
            className="grow"
            icon="document-text-outline"
            label="Generate PDF"
            disabled={!signaturePath}
            onPress={handleSubmit(startGeneration)}
          />
        </ButtonRow>
      </ScreenFooter>
      <ProgressDialog title="Creating your report" progress={progress} onCancel={cancel} />
    </Screen>
  );
}
