import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type PropsWithChildren } from "react";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toasts";
import { useConfirm } from "@/context/ConfirmContext";
import { ServicesContext } from "@/context/ServicesContext";
import { useLaunchCleanup, useOpenedStore, useStartEmpty } from "@/hooks/store";
import { getUserMessage } from "@/lib/errors";
import { FailureScreen } from "./FailureScreen";

type OpenedStore = NonNullable<ReturnType<typeof useOpenedStore>["data"]>;

function UnreadableStoreScreen({ store, onRetry }: { store: OpenedStore; onRetry(): void }) {
  const requestConfirmation = useConfirm();
  const startEmpty = useStartEmpty(store.services.repository);

  async function confirmStartEmpty() {
    const isConfirmed = await requestConfirmation({
      title: "Start with no claims?",
      message:
        "The unreadable data is set aside, not deleted. You can then restore a backup in Settings.",
      confirmLabel: "Start empty",
    });
    if (isConfirmed) startEmpty.mutate(undefined, { onSuccess: onRetry });
  }

  return (
    <FailureScreen
      title="Your claims cannot be read"
      message="The saved data is damaged. Nothing has been changed or deleted."
      onRetry={onRetry}
    >
      <Button variant="secondary" label="Start with no claims" onPress={confirmStartEmpty} />
    </FailureScreen>
  );
}

function ServicesProvider({ store, children }: PropsWithChildren<{ store: OpenedStore }>) {
  useLaunchCleanup(store.services.repository);

  useEffect(() => {
    hideSplashScreen();
    if (store.status !== "recovered") return;
    showToast(
      "error",
      "Some saved data was damaged and could not be read, so the last good copy was opened. Check your most recent change.",
    );
  }, [store.status]);

  return <ServicesContext value={store.services}>{children}</ServicesContext>;
}

/** Renders `children` once the stored data is loaded. The splash screen covers the wait. */
export function StoreGate({ children }: PropsWithChildren) {
  const { data: store, error, refetch } = useOpenedStore();
  const reopenStore = () => void refetch();

  if (error) {
    return (
      <FailureScreen
        title="Your claims cannot be opened"
        message={getUserMessage(error)}
        onRetry={reopenStore}
      />
    );
  }
  if (!store) return null;
  if (store.status === "unreadable")
    return <UnreadableStoreScreen store={store} onRetry={reopenStore} />;
  return <ServicesProvider store={store}>{children}</ServicesProvider>;
}
