import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDevice } from "@/context/DeviceContext";
import { useServices } from "@/context/ServicesContext";
import { deleteExpiredFiles } from "@/lib/files/temporary";
import { openRepository } from "@/lib/store/open-repository";
import type { FileRepository } from "@/lib/store/file-repository";
import { EMPTY_TABLES, type Tables } from "@/shared/tables";
import { getSettingsQueryOptions } from "./settings";

const TABLES_QUERY_KEY = ["tables"];
/** Keeps the cleanup's directory listing out of the first screen's render. */
const CLEANUP_DELAY_MS = 2000;

/** Opens the repository once, and publishes each of its commits to the query cache. */
export function useOpenedStore() {
  const device = useDevice();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["store"],
    gcTime: Infinity,
    structuralSharing: false,
    async queryFn() {
      const { repository, status } = await openRepository(device);
      await queryClient.fetchQuery(getSettingsQueryOptions(device.flags));
      repository.subscribe(() =>
        queryClient.setQueryData(TABLES_QUERY_KEY, repository.getTables()),
      );
      return { status, services: { ...device, repository } };
    },
  });
}

/** Deletes what earlier launches left behind. Failures are harmless: the next launch retries. */
export function useLaunchCleanup(repository: FileRepository): void {
  const { files } = useDevice();
  useEffect(() => {
    const timer = setTimeout(() => {
      void Promise.allSettled([deleteExpiredFiles(files), repository.deleteOrphanedFiles()]);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [files, repository]);
}

/** Commits empty tables, which moves the unreadable generations into quarantine. */
export function useStartEmpty(repository: FileRepository) {
  return useMutation({ mutationFn: () => repository.updateTables(() => ({ ...EMPTY_TABLES })) });
}

/** The committed tables. They are in memory, so no screen has a loading state for them. */
export function useTables(): Tables {
  const { repository } = useServices();
  const getTables = () => repository.getTables();
  return useQuery({
    queryKey: TABLES_QUERY_KEY,
    queryFn: getTables,
    initialData: getTables,
    // Unchanged rows already keep their identity; a deep comparison would visit every row.
    structuralSharing: false,
  }).data;
}
