import { createContext } from "react";
import { useRequiredContext } from "./required-context";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the user before a destructive action. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, "ConfirmContext");
}
