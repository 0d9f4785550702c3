import { useDevice } from "@/context/DeviceContext";
import { composeMail, type MailRequest } from "@/lib/mail/compose-mail";
import { useExclusiveMutation } from "./tasks";

export function useComposeMail() {
  const device = useDevice();
  return useExclusiveMutation({
    mutationFn: (request: MailRequest) => composeMail(device, request),
  });
}
