import { createContext } from "react";
import type { Device } from "@/lib/device";
import { useRequiredContext } from "./required-context";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, "DeviceContext");
}
