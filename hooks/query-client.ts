import { MutationCache, QueryClient } from "@tanstack/react-query";
import type { Device } from "@/lib/device";
import { CancelledError, getUserMessage } from "@/lib/errors";

type ShowError = (message: string) => void;

const queryClients = new WeakMap<Device, QueryClient>();

/** Every failed mutation reaches `showError`, unless its `meta.showsErrorInline` is set. */
function createQueryClient(showError: ShowError): QueryClient {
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

/**
 * The client holds the opened repository, so it outlives the React tree: Android remounts that when
 * it recreates the activity, and two repositories must never write to one data directory.
 */
export function getQueryClient(device: Device, showError: ShowError): QueryClient {
  const queryClient = queryClients.get(device) ?? createQueryClient(showError);
  queryClients.set(device, queryClient);
  return queryClient;
}
