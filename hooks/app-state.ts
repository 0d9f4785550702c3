import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `onForeground`, which must have a stable identity, whenever the app becomes active. */
export function useForegroundListener(onForeground: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}
