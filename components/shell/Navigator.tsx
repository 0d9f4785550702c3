import { Stack } from "expo-router";
import { showToast } from "@/components/ui/Toasts";
import { SignatureProvider } from "@/context/SignatureContext";
import { usePendingPhotoImport } from "@/hooks/media";
import { useSettings } from "@/hooks/settings";
import { usePalette } from "@/hooks/theme";
import { formatImportFailure, type ImportResult } from "@/lib/media/import-files";
import { formatCount } from "@/lib/text/quantities";

// iOS 26 swipes back from anywhere on the screen, which would interrupt a stroke.
const CANVAS_OPTIONS = { gestureEnabled: false };

function announcePendingImport({ attachmentIds, failures }: ImportResult): void {
  if (failures.length > 0) showToast("error", failures.map(formatImportFailure).join("\n"));
  else showToast("success", `${formatCount(attachmentIds.length, "photo")} added to your claim.`);
}

export function Navigator() {
  const { disclaimerAccepted } = useSettings();
  const contentStyle = { backgroundColor: usePalette().page };
  usePendingPhotoImport(announcePendingImport);

  return (
    <SignatureProvider>
      <Stack screenOptions={{ headerShown: false, orientation: "portrait_up", contentStyle }}>
        <Stack.Protected guard={!disclaimerAccepted}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
        <Stack.Protected guard={disclaimerAccepted}>
          <Stack.Screen name="index" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="claims/new" />
          <Stack.Screen name="claims/[claimId]/index" />
          <Stack.Screen name="claims/[claimId]/edit" />
          <Stack.Screen name="claims/[claimId]/attachment" />
          <Stack.Screen name="claims/[claimId]/party" />
          <Stack.Screen name="claims/[claimId]/note" />
          <Stack.Screen name="claims/[claimId]/sketch" options={CANVAS_OPTIONS} />
          <Stack.Screen name="claims/[claimId]/report-builder" />
          <Stack.Screen
            name="claims/[claimId]/signature"
            options={{ ...CANVAS_OPTIONS, orientation: "landscape" }}
          />
          <Stack.Screen name="claims/[claimId]/report" />
          <Stack.Screen
            name="claims/[claimId]/email"
            options={{ animation: "slide_from_bottom" }}
          />
        </Stack.Protected>
      </Stack>
    </SignatureProvider>
  );
}
