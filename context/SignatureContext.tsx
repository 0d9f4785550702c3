import { createContext, useEffect, useState, type PropsWithChildren } from "react";
import type { FilePath } from "@/lib/device/files";
import { deleteIgnoringErrors } from "@/lib/files/temporary";
import { useDevice } from "./DeviceContext";
import { useRequiredContext } from "./required-context";

interface SignatureState {
  signaturePath: FilePath | null;
  setSignaturePath(path: FilePath | null): void;
}

const SignatureContext = createContext<SignatureState | null>(null);

/** Passes the signature from the pad to the builder, and deletes its file once it is replaced. */
export function SignatureProvider({ children }: PropsWithChildren) {
  const { files } = useDevice();
  const [signaturePath, setSignaturePath] = useState<FilePath | null>(null);

  useEffect(() => {
    if (signaturePath === null) return;
    return () => void deleteIgnoringErrors(files, signaturePath);
  }, [files, signaturePath]);

  return (
    <SignatureContext value={{ signaturePath, setSignaturePath }}>{children}</SignatureContext>
  );
}

export function useSignature(): SignatureState {
  return useRequiredContext(SignatureContext, "SignatureContext");
}
