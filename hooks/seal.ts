import { useQuery } from "@tanstack/react-query";
import { useDevice } from "@/context/DeviceContext";
import { getSealIdentity } from "@/lib/seal/identity";

/** Creates the key and certificate if this device has none yet. */
export function useSealFingerprint() {
  const device = useDevice();
  return useQuery({
    queryKey: ["sealFingerprint"],
    queryFn: async () => (await getSealIdentity(device)).fingerprint,
  });
}
