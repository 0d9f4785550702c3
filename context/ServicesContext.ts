import { createContext } from "react";
import type { AllServices } from "@/lib/services";
import { useRequiredContext } from "./required-context";

export const ServicesContext = createContext<AllServices | null>(null);

/** The device together with the opened repository. */
export function useServices(): AllServices {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
