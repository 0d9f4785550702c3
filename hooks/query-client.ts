import { MutationCache, QueryClient } from "@tanstack/react-query";
import { CancelledError, getUserMessage } from "@/lib/errors";

/** Every failed mutation reaches `showError`, unless its `meta.showsErrorInline` is set. */
export function createQueryClient(showError: (message: string) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Any other `networkMode` pauses queries and mutations while the device is offline.
      // Everything is read locally, so nothing is worth keeping once its screen has closed.
      queries: { networkMode: "always", gcTime: 0, retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (error instanceof CancelledError || mutation.meta?.showsErrorInline) return;
        showError(getUserMessage(error));
      },
    }),
  });
}
