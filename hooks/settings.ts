import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from "@tanstack/react-query";
import { useDevice } from "@/context/DeviceContext";
import { useServices } from "@/context/ServicesContext";
import type { KeyValueStorage } from "@/lib/device/storage";
import { deleteAllData } from "@/lib/settings/delete-all-data";
import { readSettings, updateSettings } from "@/lib/settings/settings";
import type { Settings } from "@/shared/settings";

export function getSettingsQueryOptions(flags: KeyValueStorage) {
  return queryOptions({
    queryKey: ["settings"],
    queryFn: () => readSettings(flags),
    gcTime: Infinity,
  });
}

/** Never suspends in practice: `useOpenedStore` has fetched the settings. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQueryOptions(useDevice().flags)).data;
}

export function useReloadSettings(): () => Promise<void> {
  const { flags } = useDevice();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries(getSettingsQueryOptions(flags));
}

export function useDeleteAllData() {
  const services = useServices();
  return useMutation({ mutationFn: () => deleteAllData(services), onSettled: useReloadSettings() });
}

export function useUpdateSettings() {
  const device = useDevice();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(device, changes),
    onSettled: useReloadSettings(),
  });
}
