import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";
import { toastShadow } from "@/constants/theme";
import { Notice } from "./Notice";

/** Below the header, so that a toast never covers the back button. */
const TOP_OFFSET = 68;
const durationsMs = { success: 2500, error: 8000 };

type ToastSeverity = keyof typeof durationsMs;

export function showToast(severity: ToastSeverity, message: string): void {
  Toast.show({ type: severity, text1: message, visibilityTime: durationsMs[severity] });
}

function renderToast({ type, text1 }: { type: ToastSeverity; text1: string }) {
  return (
    <Pressable
      onPress={Toast.hide}
      className="w-[92%] rounded-control"
      style={{ boxShadow: toastShadow }}
    >
      <Notice severity={type} message={text1} />
    </Pressable>
  );
}

const renderers = { success: renderToast, error: renderToast };

export function Toasts() {
  const insets = useSafeAreaInsets();
  // The library's default `Modal` would block every touch while a toast is visible.
  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      config={renderers}
      topOffset={insets.top + TOP_OFFSET}
    />
  );
}
