import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { addParty, deleteParty, updateParty } from "@/lib/parties/party-commands";
import type { PartyFields } from "@/shared/party";
import { useExclusiveMutation } from "./tasks";

export function useSaveParty(claimId: string, partyId: string | undefined) {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: (fields: PartyFields) =>
      partyId ? updateParty(services, partyId, fields) : addParty(services, claimId, fields),
  });
}

export function useDeleteParty() {
  const services = useServices();
  return useMutation({ mutationFn: (partyId: string) => deleteParty(services, partyId) });
}
