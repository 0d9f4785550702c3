import type { ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppShell } from "@/components/shell/AppShell";
import { FailureScreen } from "@/components/shell/FailureScreen";
import { Navigator } from "@/components/shell/Navigator";
import { StoreGate } from "@/components/shell/StoreGate";

void preventAutoHideAsync();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppShell>
      <FailureScreen
        title="Something went wrong"
        message={`Your saved claims are not affected. (${error.message})`}
        onRetry={retry}
      />
    </AppShell>
  );
}

export default function RootLayout() {
  return (
    <AppShell>
      <StoreGate>
        <Navigator />
      </StoreGate>
    </AppShell>
  );
}
