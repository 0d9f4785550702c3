import { router, useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useState } from "react";
import { useConfirm } from "@/context/ConfirmContext";
import { useDevice } from "@/context/DeviceContext";

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** A screen opened by a link has no history, so it falls back to the claim list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Asks before the screen closes with unsaved changes, whether by button, gesture or Android's back
 * key. If `trySave` resolves to true, it closes without asking. Returns the exit to use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, trySave?: () => Promise<boolean>) {
  const { system } = useDevice();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(hasUnsavedChanges && exit === null, async ({ data }) => {
    const canLeave =
      (await trySave?.()) ||
      (await requestConfirmation({
        title: "Discard changes?",
        message: "Your unsaved changes will be lost.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  // Navigating from an effect lets the guard switch off first.
  useEffect(() => exit?.navigate(), [exit]);

  return function exitAfterSave(navigate: () => void = goBack): void {
    system.playHaptic("success");
    setExit({ navigate });
  };
}

/** Keeps a deleted row on its screen while that screen animates out. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

/** False just after the screen appears, when a touch is the second half of a double tap. */
export function useIsScreenSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, []),
  );
  return isSettled;
}
