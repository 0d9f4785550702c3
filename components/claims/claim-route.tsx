import { router, useLocalSearchParams, type Href } from "expo-router";
import type { ComponentType } from "react";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useClaimFile } from "@/hooks/claims";
import { useLastDefined } from "@/hooks/navigation";
import type { ClaimFile } from "@/lib/claims/claim-file";

type ClaimScreenName =
  | "edit"
  | "attachment"
  | "sketch"
  | "party"
  | "note"
  | "report-builder"
  | "signature"
  | "report"
  | "email";

export interface ClaimFileProps {
  claimFile: ClaimFile;
}

export interface ClaimScreenProps extends ClaimFileProps {
  /** The attachment, party, note or report that the screen opens. */
  itemId?: string;
}

export function getClaimHref(claimId: string): Href {
  return { pathname: "/claims/[claimId]", params: { claimId } };
}

export function getClaimScreenHref(claimId: string, name: ClaimScreenName, itemId?: string): Href {
  return { pathname: `/claims/[claimId]/${name}`, params: { claimId, itemId } };
}

/** Unlike `push`, `navigate` opens the screen once after a double tap. */
export function openClaimScreen(claimId: string, name: ClaimScreenName, itemId?: string): void {
  router.navigate(getClaimScreenHref(claimId, name, itemId));
}

/** Creates a route that passes the claim named by the `claimId` parameter to `ClaimScreen`. */
export function createClaimRoute(ClaimScreen: ComponentType<ClaimScreenProps>) {
  return function ClaimRoute() {
    const { claimId, itemId } = useLocalSearchParams<{ claimId: string; itemId?: string }>();
    const claimFile = useLastDefined(useClaimFile(claimId));
    if (!claimFile) return <NotFoundScreen />;
    // `navigate` can change the parameters of a mounted screen; the key resets its form state.
    return <ClaimScreen key={`${claimId}/${itemId}`} claimFile={claimFile} itemId={itemId} />;
  };
}
