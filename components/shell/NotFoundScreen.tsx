import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="help-circle-outline"
        title="Nothing here"
        message="This item may have been deleted. Go back to continue."
      />
    </Screen>
  );
}
