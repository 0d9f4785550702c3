import { expireTemporaryFiles } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import { FileRepository } from "./file-repository";
import { loadStore, type LoadedStore } from "./load-store";

interface OpenedRepository {
  repository: FileRepository;
  /** With "unreadable", `repository` is empty and must be used only with the user's consent. */
  status: LoadedStore["status"];
}

export async function openRepository(
  services: Services<"files" | "crypto">,
): Promise<OpenedRepository> {
  // A full disk must not keep the user from their claims. The next launch retries.
  await expireTemporaryFiles(services).catch(() => undefined);
  const store = await loadStore(services.files);
  return { repository: new FileRepository(services.files, store), status: store.status };
}
