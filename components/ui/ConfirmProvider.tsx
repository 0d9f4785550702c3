import { useCallback, useState, type PropsWithChildren } from "react";
import { ConfirmContext, type ConfirmOptions } from "@/context/ConfirmContext";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => settleRequest(false)}
          buttons={
            <>
              <Button
                variant="secondary"
                className="grow"
                label={request.cancelLabel ?? "Cancel"}
                onPress={() => settleRequest(false)}
              />
              <Button
                variant="danger"
                className="grow"
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
              />
            </>
          }
        />
      )}
    </ConfirmContext>
  );
}
